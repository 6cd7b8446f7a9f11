import { FORMAT_KEY } from "./keys";

/**
 * Entry n takes stored data from format n + 1 to format n + 2. A kill can interrupt one,
 * so each must be safe to run twice.
 */
const MIGRATIONS = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {}

/** Brings stored data up to today's format. Data from a newer app is left untouched. */
export const migrate = async (storage, migrations = MIGRATIONS) => {
    const [[, stamp]] = await storage.multiGet([FORMAT_KEY]);
    if (stamp === null) return;

    const stored = /^[1-9]\d*$/.test(stamp) ? Number(stamp) : 1;
    if (stored > migrations.length + 1) throw new NewerFormatError(`format ${stored}`);
    for (let version = stored; version <= migrations.length; version++) {
        await migrations[version - 1](storage);
        await storage.multiSet([[FORMAT_KEY, String(version + 1)]]);
    }
};

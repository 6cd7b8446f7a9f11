import { createTurns } from "@/utils/inTurn";
import { chunk } from "@/utils/lists";
import { sum } from "@/utils/numbers";

import { yieldToScreen } from "../yieldToScreen";
import { decode } from "./decode";
import { FORMAT_KEY, asideKey } from "./keys";
import { FORMAT_VERSION } from "./migrate";
import { createWriteQueue } from "./writeQueue";

const KEYS_PER_CALL = 40;

/** The app's only door to storage: JSON in, checked values out. */
export const createVault = ({ storage, clock, onSetAside, onHealth }) => {
    const inTurn = createTurns();
    const knownLengths = new Map();
    let stamped = false;
    let erasures = 0;

    const put = async (pairs) => {
        const gone = pairs.filter(([, text]) => text === null).map(([key]) => key);
        const kept = pairs.filter(([, text]) => text !== null);
        if (gone.length) await storage.multiRemove(gone);
        if (!kept.length) return;
        const stamp = stamped ? [] : [[FORMAT_KEY, String(FORMAT_VERSION)]];
        await storage.multiSet([...stamp, ...kept]);
        stamped = true;
        kept.forEach(([key]) => knownLengths.delete(key));
    };

    const { waiting, add, flush } = createWriteQueue({ put, inTurn, clock, onHealth });
    const write = (key, value) => add(key, JSON.stringify(value));

    const readTexts = (keys) =>
        inTurn(async () => {
            const stored = new Map(keys.length ? await storage.multiGet(keys) : []);
            return keys.map(
                (key) => (waiting.has(key) ? waiting : stored).get(key) ?? null
            );
        });

    const readMany = async (keys, schemaOf) => {
        const texts = await readTexts(keys);
        const values = [];
        for (const [index, key] of keys.entries()) {
            const { value, whole } = decode(texts[index], schemaOf(key));
            if (!whole) {
                add(asideKey(key, clock.now()), texts[index]);
                onSetAside(key);
                write(key, value);
            }
            values.push(value);
        }
        return values;
    };

    const keys = (prefix = "") =>
        inTurn(async () =>
            [...new Set([...(await storage.getAllKeys()), ...waiting.keys()])].filter(
                (key) => key.startsWith(prefix) && waiting.get(key) !== null
            )
        );

    const commit = async (makeEntries) => {
        const erasuresBefore = erasures;
        if (!(await flush())) throw new Error("Storage refuses writes");
        await inTurn(async () => {
            const undo = [];
            try {
                for (const part of chunk(makeEntries(), KEYS_PER_CALL)) {
                    if (undo.length) await yieldToScreen();
                    undo.push(...(await storage.multiGet(part.map(([key]) => key))));
                    await put(part.map(([key, value]) => [key, JSON.stringify(value)]));
                }
            } catch (error) {
                undo.forEach(([key, text]) => waiting.has(key) || add(key, text));
                throw error;
            }
        }).finally(flush);
        if (erasures !== erasuresBefore) throw new Error("Storage was erased");
    };

    const size = async () => {
        const all = await keys();
        const unknown = all.filter((key) => !knownLengths.has(key));
        let total = sum(all.map((key) => key.length + (knownLengths.get(key) ?? 0)));
        for (const [index, part] of chunk(unknown, 5 * KEYS_PER_CALL).entries()) {
            if (index) await yieldToScreen();
            const lengths = (await readTexts(part)).map((text) => text?.length ?? 0);
            part.forEach((key, n) => knownLengths.set(key, lengths[n]));
            total += sum(lengths);
        }
        return total;
    };

    return {
        /** Null when absent or unreadable. Rejects when the storage itself fails. */
        read: async (key, schema) => (await readMany([key], () => schema))[0],
        readMany,
        keys,
        /** Queued: a read sees it at once, and it is retried until it is on disk. */
        write,
        remove: (key) => add(key, null),
        flush,
        /**
         * Writes every `[key, value]` of `makeEntries()`, or rejects and puts back what was
         * there. It asks for them when its turn comes, so they undo no earlier write.
         */
        commit,
        /** The length of all that is stored, which is nearly all ASCII. */
        size,
        erase: () => {
            erasures++;
            return inTurn(async () => {
                waiting.clear();
                stamped = false;
                await put((await storage.getAllKeys()).map((key) => [key, null]));
            });
        }
    };
};

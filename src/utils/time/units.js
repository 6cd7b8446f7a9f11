export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DAY_MIN = 24 * 60;

/** Stored instants are ISO strings; the rules work in epoch milliseconds. */
export const toIso = (ms) => new Date(ms).toISOString();
export const toMs = (iso) => Date.parse(iso);

import { monthKey } from "./keys";
import { SAVED_SLICES } from "./savedSlices";

/** Queues a write for whatever an action changed, unless it came from storage. */
export const autosave =
    (vault) =>
    ({ getState }) =>
    (next) =>
    (action) => {
        const before = getState();
        const result = next(action);
        if (action.meta?.stored) return result;
        const after = getState();

        for (const name of Object.keys(SAVED_SLICES)) {
            if (after[name] !== before[name]) vault.write(name, after[name]);
        }
        if (after.nights.months === before.nights.months) return result;
        for (const [month, nights] of Object.entries(after.nights.months)) {
            if (nights === before.nights.months[month]) continue;
            if (nights.length) vault.write(monthKey(month), nights);
            else vault.remove(monthKey(month));
        }
        return result;
    };

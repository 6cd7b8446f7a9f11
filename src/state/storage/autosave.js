import { monthKey } from "./keys";
import { changedMonths } from "./months";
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
        for (const [month, nights] of changedMonths(
            before.nights.months,
            after.nights.months
        )) {
            vault.write(monthKey(month), nights);
        }
        return result;
    };

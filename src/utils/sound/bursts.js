import { TICKS_PER_SEC } from "./level";

/** A longer episode is handed over in parts, so that little audio has to be held. */
export const LONGEST_EVENT_TICKS = 30 * TICKS_PER_SEC;
/** The slowest breath, at 0.2 Hz. Bursts no further apart belong together. */
export const BREATH_TICKS = 5 * TICKS_PER_SEC;

const SHORTEST_EVENT_TICKS = TICKS_PER_SEC;
// Two stray clicks a breath apart span a second too.
const FEWEST_LOUD_TICKS = 3;

const isEvent = ({ powers, continues }) =>
    continues ||
    (powers.length >= SHORTEST_EVENT_TICKS &&
        powers.filter(Boolean).length >= FEWEST_LOUD_TICKS);

/**
 * Joins loud ticks into stretches of `{ startTick, powers, continues }`, with a power for
 * each tick (0 for a quiet one). One that `continues` starts where the last one ended.
 */
export const createBurstJoiner = (onStretch) => {
    let open = null;

    const close = () => {
        const stretch = open;
        open = null;
        if (stretch && isEvent(stretch)) onStretch(stretch);
    };

    const addQuiet = (tick) => {
        if (open && tick - open.startTick - open.powers.length >= BREATH_TICKS) close();
    };

    const addLoud = (tick, power) => {
        open ??= { startTick: tick, powers: [], continues: false };
        const { startTick, powers } = open;
        while (startTick + powers.length < tick) powers.push(0);
        powers.push(power);
        // Waiting until the rest could stand alone keeps every part over the minimum.
        if (powers.length < LONGEST_EVENT_TICKS + SHORTEST_EVENT_TICKS) return;
        const rest = powers.splice(LONGEST_EVENT_TICKS);
        close();
        open = { startTick: startTick + powers.length, powers: rest, continues: true };
    };

    return { addQuiet, addLoud, close };
};

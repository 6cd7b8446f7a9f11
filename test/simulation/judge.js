import { MINUTE } from "./almanac";
import { minuteOf } from "./oracle";

// Opened 30 minutes late, an alarm still goes through its hour of rounds.
const LONGEST_RING = 91 * MINUTE;

/** Holds what was heard against what the oracle expected. */
export const createJudge = () => {
    const faults = [];
    const sounded = new Set();
    const answered = new Set();
    let unanswered = [];

    const fault = (kind, at, detail) =>
        faults.push({ kind, at: new Date(at).toISOString(), detail });

    const waiting = (now) =>
        (unanswered = unanswered.filter(({ at }) => now - at < LONGEST_RING));

    return {
        faults,
        fault,
        waiting,
        expect: (ring) => unanswered.push(ring),
        answer: () => unanswered.splice(0).forEach(({ at }) => answered.add(at)),

        /** `through` sounded at `at`, which is right only for a ring due at one of `dueAt`. */
        hear: (through, at, dueAt) => {
            const slot = `${through} ${minuteOf(at)}`;
            const isExpected = unanswered.some((ring) => dueAt.includes(ring.at));
            if (sounded.has(slot)) fault("doubled", at, through);
            else if (!isExpected)
                fault(
                    dueAt.some((due) => answered.has(due)) ? "doubled" : "ghost",
                    at,
                    through
                );
            sounded.add(slot);
        },
        heard: (through, at) => sounded.has(`${through} ${minuteOf(at)}`)
    };
};

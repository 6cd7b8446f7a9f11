import { groupBy } from "@/utils/lists";
import { isClassic } from "@/utils/model/alarm";
import { HOUR, MINUTE } from "@/utils/time/units";

export const MAX_SNOOZES = 3;
/** Two rings of one alarm that lie further apart than this wake for different mornings. */
export const SAME_MORNING = 12 * HOUR;
const ANSWER_WITHIN = 30 * MINUTE;
const ANSWER_TEST_WITHIN = 2 * MINUTE;

export const minuteOf = (ms) => Math.floor(ms / MINUTE);
export const byTime = (a, b) => a.at - b.at;

/** One source ringing at one instant, in the manner of an alarm. */
export const makeOccurrence = (source, at, manner, turns = []) => ({
    key: `${source}@${at}`,
    at,
    sources: [source],
    turns,
    labels: manner.label ? [manner.label] : [],
    soundId: manner.soundId,
    snoozeMin: manner.snoozeMin,
    gradual: manner.gradual,
    snoozed: false,
    snoozeCount: 0
});

/** A merged occurrence's key holds the keys of all that went into it. */
export const partsOf = ({ key }) => key.split("+");

export const sharePart = (a, b) => partsOf(a).some((part) => partsOf(b).includes(part));

export const isTest = ({ sources }) => sources[0] === "test";

export const canSnooze = (occurrence) =>
    occurrence.snoozeCount < MAX_SNOOZES && !isTest(occurrence);

export const isTooOld = (occurrence, now) =>
    now - occurrence.at > (isTest(occurrence) ? ANSWER_TEST_WITHIN : ANSWER_WITHIN);

export const snoozeOf = (occurrence, now) => {
    const at = now + occurrence.snoozeMin * MINUTE;
    const snoozeCount = occurrence.snoozeCount + 1;
    return {
        ...occurrence,
        key: `snooze@${at}`,
        at,
        turns: [],
        snoozed: true,
        snoozeCount
    };
};

const rank = (occurrence) =>
    isTest(occurrence)
        ? 3
        : occurrence.snoozed
          ? 2
          : isClassic(occurrence.sources[0])
            ? 0
            : 1;

/** Makes one ring of several, with the classic alarm's sound and all the labels. */
export const merge = (occurrences, at) => {
    const ranked = [...occurrences].sort((a, b) => rank(a) - rank(b));
    const all = (pick) => [...new Set(ranked.flatMap(pick))];
    return {
        ...ranked[0],
        key: all(partsOf).join("+"),
        at,
        sources: all(({ sources }) => sources).filter(
            (source, n) => !n || source !== "test"
        ),
        turns: all(({ turns }) => turns),
        labels: all(({ labels }) => labels)
    };
};

/** Sorts by time, and merges those that share a minute. */
export const mergeByMinute = (occurrences) => {
    const groups = groupBy(occurrences, ({ at }) => minuteOf(at));
    // A typed array sorts natively, which without a JIT is many times faster.
    return Array.from(new Float64Array([...groups.keys()]).sort(), (minute) => {
        const group = groups.get(minute);
        return group.length > 1
            ? merge(group, Math.min(...group.map(({ at }) => at)))
            : group[0];
    });
};

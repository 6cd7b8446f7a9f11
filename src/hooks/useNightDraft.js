import { useSelector } from "react-redux";

import { selectNow, selectZone } from "@/state/selectors/deviceSelectors";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { HOUR } from "@/utils/time/units";
import { instantAt, localDay, localMinute } from "@/utils/time/zone";

import { useDraft } from "./useDraft";

const USUAL_WAKE_MIN = 7 * 60;

const lastNight = (now, zone) => {
    const day = localDay(now, zone) - (localMinute(now, zone) < USUAL_WAKE_MIN ? 1 : 0);
    const end = instantAt(day, USUAL_WAKE_MIN, zone);
    return { start: end - 8 * HOUR, end };
};

const fieldsOf = (night, now, zone) => {
    const { start, end } = night ? sleepWindowOf(night) : lastNight(now, zone);
    const onClock = (at) => ({
        at,
        day: localDay(at, zone),
        minute: localMinute(at, zone)
    });
    return {
        start: onClock(start),
        end: onClock(end),
        note: night?.note ?? "",
        tags: night?.tags ?? [],
        typedTag: ""
    };
};

/** The `useDraft` of a night or (with null) a new one, with its `zone` and `span`. */
export const useNightDraft = (night) => {
    const now = useSelector(selectNow);
    const deviceZone = useSelector(selectZone);
    const zone = night?.zone ?? deviceZone;
    const { initial, ...form } = useDraft(fieldsOf(night, now, zone), "/sleep");

    // A time left alone keeps its seconds, and its side of a clock change.
    const instantOf = (edge) => {
        const { at, day, minute } = form.draft[edge];
        const untouched = day === initial[edge].day && minute === initial[edge].minute;
        return untouched ? at : instantAt(day, minute, zone);
    };

    return { ...form, zone, span: { start: instantOf("start"), end: instantOf("end") } };
};

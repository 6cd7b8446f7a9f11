import { useState } from "react";
import { useSelector } from "react-redux";

import { selectNow, selectZone } from "@/state/selectors/deviceSelectors";
import { HOUR, toMs } from "@/utils/time/units";
import { instantAt, localDay, localMinute } from "@/utils/time/zone";

const USUAL_WAKE_MIN = 7 * 60;

const lastNight = (now, zone) => {
    const day = localDay(now, zone) - (localMinute(now, zone) < USUAL_WAKE_MIN ? 1 : 0);
    const end = instantAt(day, USUAL_WAKE_MIN, zone);
    return { start: end - 8 * HOUR, end };
};

/** The night editor's fields, for a night or (with null) a new one. */
export const useNightDraft = (night) => {
    const now = useSelector(selectNow);
    const deviceZone = useSelector(selectZone);
    const zone = night?.zone ?? deviceZone;

    const [initial] = useState(() => {
        const span = night
            ? { start: toMs(night.start), end: toMs(night.end) }
            : lastNight(now, zone);
        const onClock = (at) => ({
            at,
            day: localDay(at, zone),
            minute: localMinute(at, zone)
        });
        return {
            start: onClock(span.start),
            end: onClock(span.end),
            note: night?.note ?? "",
            tags: night?.tags ?? [],
            typedTag: ""
        };
    });
    const [draft, setDraft] = useState(initial);

    // A time left alone keeps its seconds, and its side of a clock change.
    const instantOf = (edge) => {
        const { at, day, minute } = draft[edge];
        const untouched = day === initial[edge].day && minute === initial[edge].minute;
        return untouched ? at : instantAt(day, minute, zone);
    };

    return {
        draft,
        zone,
        span: { start: instantOf("start"), end: instantOf("end") },
        dirty: JSON.stringify(draft) !== JSON.stringify(initial),
        change: (fields) => setDraft((current) => ({ ...current, ...fields }))
    };
};

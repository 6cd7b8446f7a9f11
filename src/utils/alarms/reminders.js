import { bedtimesFor } from "@/utils/energy/bedtime";
import { SECOND } from "@/utils/time/units";
import { instantAt, localDay } from "@/utils/time/zone";

const EVENING_MIN = 19 * 60;
const DAYS_OF_NOTICE = [2, 1, 0];

/** Asks for the app to be opened, on an evening shortly before the plan's last ring. */
export const openAppReminder = (plan, now, zone) => {
    const lastRing = Math.max(...plan.map(({ kind, at }) => (kind === "ring" ? at : 0)));
    const evening = DAYS_OF_NOTICE.map((days) =>
        instantAt(localDay(lastRing, zone) - days, EVENING_MIN, zone)
    ).find((at) => at > now && at < lastRing);
    return { at: evening ?? lastRing - SECOND, kind: "reminder" };
};

export const bedtimeReminders = (upcoming, { leadMin, after }, zone) =>
    bedtimesFor(upcoming, leadMin, zone)
        .filter(({ at }) => at > after)
        .map(({ at, wakeAt }) => ({ at, kind: "bedtime", wakeAt }));

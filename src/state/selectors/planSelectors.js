import { planNotifications } from "@/utils/alarms/plan";
import { HOUR, toMs } from "@/utils/time/units";

import { selectActiveRing, selectTimeline } from "./alarmSelectors";
import { selectZone } from "./deviceSelectors";
import { selectBedtimeLeadMin } from "./energySelectors";

// Someone who has gone to bed needs no reminder tonight.
const IN_BED_FOR = 12 * HOUR;

export const selectReminderLeadMin = (state) =>
    state.settings.bedtimeReminder ? selectBedtimeLeadMin(state) : null;

/** The notifications that should be pending at `now`. */
export const selectPlan = (state, now) => {
    const leadMin = selectReminderLeadMin(state);
    const inBed = state.session?.kind === "night";
    const after = Math.max(now, inBed ? toMs(state.session.start) + IN_BED_FOR : now);
    return planNotifications({
        now,
        zone: selectZone(state),
        platform: state.device.platform,
        upcoming: selectTimeline(state).upcoming,
        ringing: selectActiveRing(state),
        bedtime: leadMin === null ? null : { leadMin, after }
    });
};

import { MINUTE, SECOND } from "@/utils/time/units";

import { LONG_LABEL, WORK, sleeper } from "./people";
import { scene } from "./scene";
import { advance, press } from "./steps";

const due = (...alarms) =>
    sleeper({}, { now: "2027-01-12T06:59:00Z", premium: true, alarms });
const ring = advance(MINUTE);
const snooze = [press("ring.snooze"), advance(5 * MINUTE)];
const LONG = { ...WORK, label: LONG_LABEL };

// Only the full ringing screen words this key, so only that fails to draw.
const breakFace = ({ page }) =>
    page.evaluate(() => {
        const { i18n } = window.eastsill.services;
        const { t } = i18n;
        i18n.t = (key, ...rest) => {
            if (key === "ring.snoozesLeft") throw new Error("Failed on purpose");
            return t(key, ...rest);
        };
    });

export const ringing = {
    first: scene("ring.snooze", due(WORK), ring),
    "sleep-on": scene("ring.sleepOn", due(LONG, WORK), press("night.goToBed"), ring),
    last: scene(
        "ring.noSnoozes",
        due({ ...WORK, snoozeMin: 5 }),
        ring,
        ...snooze,
        ...snooze,
        ...snooze
    ),
    plain: scene("ring.snooze", due(WORK), breakFace, ring),
    test: scene(
        "ring.notification.test",
        sleeper(),
        press("alarm.test.title"),
        advance(10 * SECOND)
    )
};

import { trackFailureChanged } from "@/state/actions/ringActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { MINUTE } from "@/utils/time/units";

import { LONG_LABEL, LONG_PLACE, POLAR_DAY, SVALBARD, WORK, sleeper } from "./people";
import { scene } from "./scene";
import { advance, dispatch, fail, jump, press, pressId, setPhone } from "./steps";

const USUAL = sleeper({}, { alarms: [WORK] });
const DUE = { ...USUAL, now: "2027-01-12T06:59:00Z" };
const FLAT = { battery: { level: 0.12, charging: false } };
const MANY = [
    WORK,
    { hour: 4, minute: 45, label: LONG_LABEL },
    { hour: 10, minute: 30, repeatDays: [0, 2, 4, 6] },
    { hour: 22, minute: 58, enabled: false }
];
const OBSTACLES = [
    "soundOff",
    "channelOff",
    "timeSensitiveOff",
    "doNotDisturb",
    "alarmVolumeLow"
];
const goToBed = press("night.goToBed");

export const alarm = {
    empty: scene("alarm.classic.empty.title", {}),
    dawn: scene(
        "alarm.next.in",
        sleeper({ sunriseOffsetMin: 15 }, { now: "2027-03-09T06:29:00Z", alarms: [WORK] })
    ),
    full: scene(
        "alarm.sunrise.here",
        sleeper(
            {
                ...LONG_PLACE,
                sunriseRepeatDays: [1, 2, 4, 6],
                sunriseOffsetMin: -115,
                wakeEarliestMin: 480
            },
            { now: "2027-01-11T15:00:00Z", premium: true, alarms: MANY }
        )
    ),
    off: scene("alarm.sunrise.title", sleeper({ sunriseEnabled: false })),
    "first-run": scene(
        "ring.advice.ios.title",
        sleeper(
            { alarmAdviceSeen: false, limitsDeclined: false },
            { now: "2027-06-21T20:30:00Z" }
        )
    ),
    "advice-android": scene(
        "ring.advice.android.title",
        sleeper({ alarmAdviceSeen: false }, { platform: "android" })
    ),
    limits: scene(
        "alarm.limits.use",
        sleeper({ limitsDeclined: false }, { now: "2027-06-21T20:30:00Z" }),
        press("alarm.limits.set")
    ),
    polar: scene("alarm.sunrise.none.title", sleeper(SVALBARD, POLAR_DAY)),
    "polar-question": scene(
        "alarm.limits.polar",
        sleeper({ ...SVALBARD, sunriseEnabled: false }, POLAR_DAY),
        press("alarm.sunrise.title")
    ),
    travel: scene("place.travel.title", { ...USUAL, zone: "America/New_York" }),
    skipped: scene("alarm.next.skipped", USUAL, press("alarm.next.labels.skip")),
    pause: scene("alarm.pause.body", USUAL, press("alarm.pause.title")),
    paused: scene(
        "alarm.pause.paused",
        sleeper({ pausedUntil: "2027-01-20" }, { alarms: [WORK] })
    ),
    snoozed: scene("alarm.snooze.until", DUE, advance(MINUTE), press("ring.snooze")),
    missed: scene(
        "alarm.missed",
        DUE,
        setPhone({ inForeground: false }),
        jump(120 * MINUTE),
        (app) => app.tap("open"),
        setPhone({ inForeground: true })
    ),
    "not-armed": scene(
        "alarm.planFailed.title",
        USUAL,
        fail("scheduler", "schedule"),
        dispatch(settingsChanged({ sunriseOffsetMin: 0 }))
    ),
    "track-failed": scene(
        "ring.track.title",
        USUAL,
        dispatch(trackFailureChanged("missing"))
    ),
    "test-armed": scene("ring.test.armed", USUAL, press("alarm.test.title")),
    bedtime: scene("energy.bedtime.assumed", USUAL, pressId("tonights-bedtime")),
    "bedtime-unset": scene(
        "energy.bedtime.reminderBlocked",
        { settings: { bedtimeReminder: true }, permissions: { notifications: "denied" } },
        pressId("tonights-bedtime")
    ),
    nap: scene("night.nap.rings", USUAL, press("night.nap.button")),
    microphone: scene(
        "night.microphone.body",
        { ...USUAL, permissions: { microphone: "undetermined" } },
        goToBed
    ),
    check: scene(
        "ring.check.again",
        { ...USUAL, ...FLAT, permissions: { notifications: "denied" } },
        goToBed
    ),
    "check-obstacles": scene(
        "ring.check.again",
        { ...USUAL, obstacles: OBSTACLES },
        goToBed
    ),
    "check-clear": scene(
        "ring.check.clear",
        { ...USUAL, ...FLAT },
        goToBed,
        setPhone({ battery: { level: 0.12, charging: true } }),
        press("ring.check.again")
    )
};

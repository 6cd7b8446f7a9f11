// Each edit is made twice: on the oracle, and, by the action it returns, in the app.
import * as actions from "@/state/actions/alarmActions";
import { settingsChanged } from "@/state/actions/settingsActions";

import { DAY, MINUTE, dayIn } from "./almanac";
import { forgetSkips, nextTurn, silenceTurn, switchOff } from "./oracle";

const place = (lat, lon, zone) => ({ lat, lon, placeZone: zone, homeZone: zone });

export const PLACES = [
    place(51.51, -0.13, "Europe/London"),
    place(59.91, 10.75, "Europe/Oslo"),
    place(69.65, 18.96, "Europe/Oslo"),
    place(78.22, 15.63, "Arctic/Longyearbyen"),
    place(40.71, -74.01, "America/New_York"),
    place(-33.45, -70.67, "America/Santiago"),
    place(27.72, 85.32, "Asia/Kathmandu"),
    place(-31.55, 159.08, "Australia/Lord_Howe"),
    place(-36.85, 174.76, "Pacific/Auckland"),
    place(21.31, -157.86, "Pacific/Honolulu")
];

// Few enough to collide often, and some in the hours that clock changes touch.
const someTime = ({ pick }) => ({
    hour: pick([0, 1, 2, 6, 7, 7, 7, 8, 14, 23]),
    minute: pick([0, 0, 1, 2, 9, 15, 30, 59])
});

const someDays = ({ pick }) =>
    pick([
        [],
        [0, 1, 2, 3, 4, 5, 6],
        [0, 1, 2, 3, 4, 5, 6],
        [1, 2, 3, 4, 5],
        [0, 6],
        [3]
    ]);

const change = (oracle, patch) => {
    Object.assign(oracle.settings, patch);
    return settingsChanged(patch);
};

export const addAlarm = ({ oracle, dice }) => {
    if (oracle.alarms.length > 20) return null;
    const id = `alarm-${dice.below(1e9)}`;
    const fields = {
        id,
        ...someTime(dice),
        repeatDays: someDays(dice),
        snoozeMin: dice.pick([5, 9, 10])
    };
    oracle.alarms.push({ ...fields, enabled: true, silent: [] });
    return actions.saveAlarm(fields);
};

const moveAlarm = ({ oracle, dice, alarm }) => {
    if (alarm.id === "sunrise")
        return change(oracle, { sunriseOffsetMin: dice.below(49) * 5 - 120 });
    const time = someTime(dice);
    if (time.hour === alarm.hour && time.minute === alarm.minute) return null;
    Object.assign(alarm, time);
    forgetSkips(alarm);
    for (const date of alarm.silent) date.until = date.at;
    return actions.saveAlarm({ id: alarm.id, ...time });
};

const changeDays = ({ dice, alarm }) => {
    const repeatDays = (alarm.repeatDays = someDays(dice));
    if (!repeatDays.length) forgetSkips(alarm);
    return alarm.id === "sunrise"
        ? settingsChanged({ sunriseRepeatDays: repeatDays })
        : actions.saveAlarm({ id: alarm.id, repeatDays });
};

const changeSound = ({ dice, alarm: { id } }) => {
    const soundId = dice.pick(["chimes", "marimba", "bugle"]);
    return id === "sunrise"
        ? settingsChanged({ sunriseSoundId: soundId })
        : actions.saveAlarm({ id, soundId, label: soundId });
};

const flipSwitch = ({ oracle, alarm }) => {
    if (alarm.enabled) switchOff(oracle, alarm);
    else alarm.enabled = true;
    return actions.setAlarmEnabled(alarm.id, alarm.enabled);
};

const switchOn = (world) => (world.alarm.enabled ? null : flipSwitch(world));

const removeAlarm = ({ oracle, alarm }) => {
    if (alarm.id === "sunrise") return null;
    switchOff(oracle, alarm);
    oracle.alarms = oracle.alarms.filter((each) => each !== alarm);
    return actions.deleteAlarm(alarm.id);
};

const skip = ({ oracle, alarm, now }) => {
    const turn = nextTurn(oracle, alarm, now);
    if (!turn || turn.at > now + 28 * DAY) return null;
    if (alarm.repeatDays.length) silenceTurn(turn, true);
    else switchOff(oracle, alarm);
    return actions.skipNext(alarm.id);
};

const unskip = ({ alarm }) => {
    forgetSkips(alarm);
    return actions.unskip(alarm.id);
};

const pause = ({ oracle, dice, now }) => {
    const day = dayIn(now, oracle.zone) + dice.pick([0, 0, 1, 1, 2, 5, 14, 40]);
    return change(oracle, {
        pausedUntil: new Date(day * DAY).toISOString().slice(0, 10)
    });
};

const setLimits = ({ oracle, dice: { pick } }) =>
    change(oracle, {
        wakeEarliestMin: pick([null, 150, 360, 420]),
        wakeLatestMin: pick([null, 420, 480])
    });

const chooseLocalPlace = ({ oracle, dice }) =>
    change(oracle, dice.pick(PLACES.filter(({ homeZone }) => homeZone === oracle.zone)));

const nap = ({ oracle, dice, now }) => {
    const at = now + dice.pick([20, 45, 90]) * MINUTE;
    oracle.timers = [...oracle.timers.filter(({ alarm }) => alarm), { at }];
    return actions.armNap(at);
};

export const EDITS = [
    addAlarm,
    moveAlarm,
    moveAlarm,
    changeDays,
    changeSound,
    flipSwitch,
    switchOn,
    switchOn,
    removeAlarm,
    skip,
    unskip,
    pause,
    setLimits,
    chooseLocalPlace,
    nap
];

import { DAY, HOUR, MINUTE, dayIn, sunriseAlarmTime, whenClocksShow } from "./almanac";

export const minuteOf = (ms) => Math.floor(ms / MINUTE);

const timeOn = ({ settings, zone }, alarm, day) =>
    alarm.id === "sunrise"
        ? sunriseAlarmTime(settings, day, zone)
        : whenClocksShow(day * DAY + alarm.hour * HOUR + alarm.minute * MINUTE, zone);

/**
 * An ideal alarm clock: never closed, with no cap and no plan. It is told what the user
 * does, and works out one ring at a time. Each alarm has `silent` dates, rung or skipped.
 */
export const createOracle = (settings, zone) => ({
    settings: { ...settings },
    zone,
    alarms: [
        {
            id: "sunrise",
            enabled: true,
            repeatDays: [0, 1, 2, 3, 4, 5, 6],
            snoozeMin: 9,
            silent: []
        }
    ],
    timers: []
});

export const nextTurn = (oracle, alarm, now) => {
    if (!alarm.enabled) return null;
    const resumes = Date.parse(oracle.settings.pausedUntil ?? "1970") / DAY;
    for (let day = dayIn(now, oracle.zone) - 2; ; day++) {
        const isOwnDay =
            day >= resumes && alarm.repeatDays.includes(new Date(day * DAY).getUTCDay());
        if (alarm.repeatDays.length && !isOwnDay) continue;
        const at = timeOn(oracle, alarm, day);
        const isSilent = alarm.silent.some(
            (date) => date.day === day && at <= date.until
        );
        if (at > now && !isSilent) return { alarm, day, at, snoozes: 0 };
    }
};

/** `{ at, parts }`: everything in the next minute that holds anything. */
export const nextRing = (oracle, now) => {
    const all = [
        ...oracle.alarms.map((alarm) => nextTurn(oracle, alarm, now)),
        ...oracle.timers
    ].filter(Boolean);
    const at = Math.min(...all.map((part) => part.at));
    return { at, parts: all.filter((part) => minuteOf(part.at) === minuteOf(at)) };
};

export const silenceTurn = ({ alarm, day, at }, skipped) => {
    alarm.silent = alarm.silent.filter((date) => date.skipped || date.day >= day - 60);
    alarm.silent.push({ day, at, until: at + 12 * HOUR, skipped });
};

export const passRing = (oracle, { parts }) => {
    oracle.timers = oracle.timers.filter((timer) => !parts.includes(timer));
    for (const turn of parts.filter((part) => "day" in part)) {
        silenceTurn(turn, false);
        turn.alarm.enabled = turn.alarm.repeatDays.length > 0;
    }
};

export const forgetSkips = (alarm) => {
    alarm.silent = alarm.silent.filter(({ skipped }) => !skipped);
};

export const switchOff = (oracle, alarm) => {
    alarm.enabled = false;
    forgetSkips(alarm);
    oracle.timers = oracle.timers.filter((timer) => timer.alarm !== alarm);
};

/** The times of the next rings, if the user did nothing more. */
export const forecast = (original, now, count) => {
    const oracle = JSON.parse(JSON.stringify(original));
    const times = [];
    for (let ring = nextRing(oracle, now); times.length < count && ring.at < Infinity;) {
        times.push(ring.at);
        passRing(oracle, ring);
        ring = nextRing(oracle, ring.at);
    }
    return times;
};

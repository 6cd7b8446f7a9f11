import { rulesOf } from "@/utils/alarms/rules";
import { DEFAULT_TONE, TONE_IDS } from "@/utils/model/alarm";
import { range } from "@/utils/numbers";
import { finishNight } from "@/utils/sleep/finishNight";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { dateToDay } from "@/utils/time/calendar";
import { SECOND, toMs } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

import { indexNights } from "./nightIndex";

const byNightId = (records) =>
    new Map(records.map((record) => [record.night.id, record]));

const newRecords = (records, nights) => {
    const stored = indexNights(nights);
    return [...byNightId(records).values()].filter(({ night }) => {
        const span = sleepWindowOf(night);
        return !(
            stored.hasId(night.id) ||
            stored.hasStart(span) ||
            stored.overlaps(span)
        );
    });
};

// A spreadsheet holds times to the second.
const isCorrected = (night, original) =>
    ["start", "end"].some(
        (edge) => Math.abs(toMs(night[edge]) - toMs(original[edge])) >= SECOND
    );

/** A night that came by spreadsheet first gets its minutes back, staged for its own times. */
const missingEpochs = (records, { nights, idsWithEpochs }) => {
    const byId = byNightId(records);
    return nights
        .filter(({ id }) => !idsWithEpochs.has(id) && byId.get(id)?.epochs)
        .map((night) => {
            const { night: original, epochs } = byId.get(night.id);
            return isCorrected(night, original)
                ? finishNight(night, epochs)
                : { night, epochs };
        });
};

const newAlarms = (alarms, own) => {
    const likeness = ({ hour, minute, repeatDays, label }) =>
        JSON.stringify([hour, minute, [...repeatDays].sort(), label]);
    const known = new Set(own.flatMap((alarm) => [alarm.id, likeness(alarm)]));
    const byId = new Map(alarms.map((alarm) => [alarm.id, alarm]));
    return [...byId.values()].filter(
        (alarm) => !known.has(alarm.id) && !known.has(likeness(alarm))
    );
};

/** The one-offs, by source, whose morning has gone by since the backup was made. */
const lapsedSources = (setup, madeAt, now) => {
    const madeOn = localDay(madeAt, setup.zone);
    const hasPassed = ({ timeOn }) =>
        range(madeOn - 1, madeOn + 3)
            .map((day) => timeOn(day))
            .some((at) => at > madeAt && at <= now);
    return new Set(
        rulesOf(setup)
            .filter((rule) => !rule.repeatDays.length && hasPassed(rule))
            .map(({ source }) => source)
    );
};

/**
 * What a restore would do to a `phone`: the `records` to store, the `alarms` to add, the
 * `settings` on offer, and what the user should hear first. The phone's own nights and
 * alarms always win.
 */
export const mergeBackup = (backup, phone) => {
    const playable = new Set([...TONE_IDS, ...phone.sounds.map((sound) => sound.id)]);
    const orDefault = (soundId) => (playable.has(soundId) ? soundId : DEFAULT_TONE);
    const records = newRecords(backup.records, phone.nights);
    const alarms = newAlarms(backup.alarms, phone.alarms);
    const lapsed = lapsedSources(
        { settings: backup.settings, alarms, zone: phone.zone },
        toMs(backup.createdAt),
        phone.now
    );
    const { sunriseSoundId, pausedUntil } = backup.settings;
    const sunriseEnabled = backup.settings.sunriseEnabled && !lapsed.has("sunrise");
    const startsPause =
        pausedUntil !== phone.settings.pausedUntil &&
        dateToDay(pausedUntil) > localDay(phone.now, phone.zone);

    return {
        records: [...records, ...missingEpochs(backup.records, phone)],
        alarms: alarms.map((alarm) => ({
            ...alarm,
            enabled: alarm.enabled && !lapsed.has(alarm.id),
            soundId: orDefault(alarm.soundId)
        })),
        settings: {
            ...backup.settings,
            sunriseEnabled,
            sunriseSoundId: orDefault(sunriseSoundId),
            onboarded: phone.settings.onboarded || backup.settings.onboarded
        },
        newNights: records.length,
        lapsedAlarms: lapsed.size,
        losesTrack: [sunriseSoundId, ...alarms.map((alarm) => alarm.soundId)].some(
            (soundId) => !playable.has(soundId)
        ),
        stopsSunrise: phone.settings.sunriseEnabled && !sunriseEnabled,
        pausesUntil: startsPause ? dateToDay(pausedUntil) : null
    };
};

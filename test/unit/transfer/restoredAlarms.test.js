import { DEFAULT_TONE } from "@/utils/model/alarm";
import { dateToDay } from "@/utils/time/calendar";
import { DAY, HOUR } from "@/utils/time/units";

import { LONDON } from "../../support/seed";
import { backUp, newPhone, restore } from "./appSupport";
import { NOW } from "./support";

const backupOf = async (options) => backUp(await newPhone(options));

describe("one-offs", () => {
    const oneOffs = {
        settings: { ...LONDON, sunriseEnabled: true, sunriseRepeatDays: [] },
        alarms: [{ hour: 5 }]
    };

    test("come back switched off once their morning has passed", async () => {
        const app = await newPhone({ now: NOW + 9 * DAY });
        const preview = await restore(app, await backupOf(oneOffs));
        expect(preview.lapsedAlarms).toBe(2);
        expect(app.state().alarms).toMatchObject([{ hour: 5, enabled: false }]);
        expect(app.state().ring).toMatchObject({ active: null, missed: null });
        expect(app.pending()).toEqual([]);
    });

    test("still ring if it has not", async () => {
        const app = await newPhone({ now: NOW + 10 * HOUR });
        expect((await restore(app, await backupOf(oneOffs))).lapsedAlarms).toBe(0);
        expect(app.pending().map(({ at }) => at)).toContain(
            Date.parse("2027-06-22T04:00Z")
        );
    });
});

test("the phone's own alarms win, and one set up again by hand is not doubled", async () => {
    const work = { hour: 6, minute: 45, label: "Work" };
    const file = await backupOf({
        alarms: [
            { id: "old", ...work, repeatDays: [1, 2] },
            { id: "gym", hour: 8 },
            { id: "new", hour: 9 }
        ]
    });
    const app = await newPhone({
        alarms: [
            { id: "again", ...work, repeatDays: [2, 1] },
            { id: "gym", hour: 7 }
        ]
    });
    await restore(app, file);
    expect(app.state().alarms.map(({ id, hour }) => [id, hour])).toEqual([
        ["again", 6],
        ["gym", 7],
        ["new", 9]
    ]);
});

test("an own track is kept where the phone has it, and else gives way to the default", async () => {
    const track = { id: "song", kind: "user", name: "Song", fileUri: "tracks/song.mp3" };
    const stored = { sounds: [{ ...track, durationSec: 90 }] };
    const settings = { sunriseSoundId: "song" };
    const file = await backupOf({ stored, settings, alarms: [{ soundId: "song" }] });
    const soundsAfter = async (options) => {
        const app = await newPhone(options);
        const { losesTrack } = await restore(app, file);
        const { alarms, settings } = app.state();
        return [losesTrack, alarms[0].soundId, settings.sunriseSoundId];
    };
    expect(await soundsAfter({ stored, settings })).toEqual([false, "song", "song"]);
    expect(await soundsAfter()).toEqual([true, DEFAULT_TONE, DEFAULT_TONE]);
});

test("settings that would silence an alarm are flagged, and can be left out", async () => {
    const file = await backupOf({ settings: { pausedUntil: "2027-07-01" } });
    const app = await newPhone({
        settings: { ...LONDON, sunriseEnabled: true }
    });
    const pending = app.pending();
    expect(await restore(app, file, false)).toMatchObject({
        stopsSunrise: true,
        pausesUntil: dateToDay("2027-07-01")
    });
    expect(app.pending()).toEqual(pending);
});

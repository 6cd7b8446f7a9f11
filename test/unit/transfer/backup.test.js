import fc from "fast-check";
import { strFromU8, strToU8 } from "fflate";

import { commitData } from "@/state/actions/nightActions";
import { submitNight } from "@/state/actions/nightEditActions";
import { eraseAllData } from "@/state/actions/storageActions";
import { openFile, saveImport, shareSpreadsheet } from "@/state/actions/transferActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { selectIsPremium } from "@/state/selectors/premiumSelectors";
import { TONE_IDS } from "@/utils/model/alarm";
import { EVERY_DAY } from "@/utils/time/calendar";
import { HOUR, toMs } from "@/utils/time/units";

import { addSampleNights } from "../../support/addSampleNights";
import { LONDON } from "../../support/seed";
import { backUp, belongingsOf, newPhone, open, restore } from "./appSupport";
import { anyRecords } from "./support";

const oldPhone = async (count = 5) => {
    const app = await newPhone({
        premium: true,
        settings: { ...LONDON, onboarded: true, sunriseEnabled: true },
        alarms: [{ hour: 6, repeatDays: [1, 2] }]
    });
    await addSampleNights(app, { count, seed: 3 });
    return app;
};

const edited = (bytes, change) => {
    const file = JSON.parse(strFromU8(bytes));
    change(file);
    return strToU8(JSON.stringify(file));
};

const anySettings = fc.record({
    sunriseEnabled: fc.boolean(),
    sunriseOffsetMin: fc.integer({ min: -24, max: 24 }).map((steps) => steps * 5),
    sunriseRepeatDays: fc.subarray(EVERY_DAY),
    pausedUntil: fc.constantFrom(null, "2027-06-25"),
    placeName: fc.string({ unit: "grapheme" }),
    bedtimeReminder: fc.boolean()
});

const anyAlarm = fc.record({
    hour: fc.nat(23),
    minute: fc.nat(59),
    label: fc.string({ maxLength: 40 }),
    repeatDays: fc.subarray(EVERY_DAY),
    enabled: fc.boolean(),
    soundId: fc.constantFrom(...TONE_IDS)
});

test("Backup, Delete all data and restore give back the same state", async () => {
    const anyAlarms = fc.array(anyAlarm, { maxLength: 4 });
    await fc.assert(
        fc.asyncProperty(
            anySettings,
            anyAlarms,
            anyRecords,
            async (own, alarms, records) => {
                const settings = { ...LONDON, onboarded: true, ...own };
                const app = await newPhone({ settings, alarms });
                await app.dispatch(commitData({ records }));
                const before = await belongingsOf(app);
                const file = await backUp(app);

                await app.dispatch(eraseAllData());
                expect(await belongingsOf(app)).toMatchObject({ nights: [], rings: [] });
                await restore(app, file);
                expect(await belongingsOf(app)).toEqual(before);
                await restore(await app.reopen(), file);
                expect(await belongingsOf(app)).toEqual(before);
            }
        ),
        { numRuns: 25 }
    );
});

test("a backup straight after launch holds the nights that were not yet loaded", async () => {
    const app = await (await oldPhone(120)).reopen();
    const other = await newPhone();
    await restore(other, await backUp(app));
    expect(await belongingsOf(other)).toEqual(await belongingsOf(app));
});

test("no backup is offered if some nights cannot be read", async () => {
    const app = await (await oldPhone(120)).reopen();
    app.services.storage.fail("multiGet");
    await expect(backUp(app)).rejects.toMatchObject({ code: "history" });
    expect(app.services.documents.shared).toEqual([]);
});

test("a backup holds no entitlement, and one typed into it grants nothing", async () => {
    const app = await oldPhone();
    const file = await backUp(app);
    expect(strFromU8(file)).not.toMatch(/premium|entitlement/i);

    const other = await newPhone();
    const { entitlement } = app.state();
    await restore(
        other,
        edited(file, (backup) => Object.assign(backup, { entitlement }))
    );
    expect(selectIsPremium((await other.reopen()).state())).toBe(false);
});

test("the preview says what is new, and changes nothing", async () => {
    const other = await newPhone();
    const stored = new Map(other.services.storage.contents);
    const { backup, preview } = await open(other, await backUp(await oldPhone()));
    expect(preview).toMatchObject({
        newNights: backup.records.length,
        alarms: [{ hour: 6 }]
    });
    expect(other.services.storage.contents).toEqual(stored);
});

test.each([
    ["newerBackup", (file) => edited(file, (backup) => (backup.version = 2))],
    ["damagedBackup", (file) => file.subarray(0, file.length - 200)],
    [
        "damagedBackup",
        (file) => edited(file, ({ nights }) => (nights[3].night.end = "x"))
    ],
    ["damagedBackup", (file) => edited(file, ({ alarms }) => (alarms[0].hour = 24))],
    ["unknownFormat", () => strToU8('{"version": 7}')]
])("%s is refused by name (%#)", async (code, spoil) => {
    const file = spoil(await backUp(await oldPhone()));
    await expect(open(await newPhone(), file)).rejects.toMatchObject({ code });
});

test("a restore that fails at its last write changes nothing", async () => {
    const file = await backUp(await oldPhone(100));
    const app = await newPhone({
        settings: { onboarded: true },
        alarms: [{ id: "own" }]
    });
    const before = await belongingsOf(app);
    const { contents } = app.services.storage;
    const set = contents.set.bind(contents);
    contents.set = (key, text) => {
        if (key === "settings" && text.includes("London")) throw new Error("Disk full");
        return set(key, text);
    };

    await expect(restore(app, file)).rejects.toThrow("Disk full");
    expect(await belongingsOf(app)).toEqual(before);
    expect(await belongingsOf(await app.reopen())).toEqual(before);
    expect([...contents.keys()].filter((key) => key.includes("/"))).toEqual([]);
});

describe("nights that came by spreadsheet", () => {
    const bothPhones = async () => {
        const app = await oldPhone();
        await app.dispatch(shareSpreadsheet());
        const other = await newPhone();
        const { imported } = await open(other, app.services.documents.shared[0].bytes);
        await other.dispatch(saveImport(imported));
        return { app, other };
    };

    test("get their minutes back from a backup", async () => {
        const { app, other } = await bothPhones();
        expect((await restore(other, await backUp(app))).newNights).toBe(0);
        expect((await belongingsOf(other)).epochs).toEqual(
            (await belongingsOf(app)).epochs
        );
    });

    test("and with them the stages that a correction cost", async () => {
        const { app, other } = await bothPhones();
        const [night] = selectNights(other.state());
        const start = toMs(night.start);
        await other.dispatch(
            submitNight({ ...night, start, end: start + 5 * HOUR, acceptsLoss: true })
        );
        expect(selectNights(other.state())[0].summary.staging).toBe("none");

        await restore(other, await backUp(app));
        expect(selectNights(other.state())[0].summary).toMatchObject({
            staging: "staged",
            durationMin: 300
        });
    });
});

test("a file over the limit is refused before it is read", async () => {
    const app = await newPhone();
    const file = { size: 100_000_001, read: jest.fn() };
    await expect(app.dispatch(openFile(file))).rejects.toMatchObject({
        code: "tooLarge"
    });
    expect(file.read).not.toHaveBeenCalled();
});

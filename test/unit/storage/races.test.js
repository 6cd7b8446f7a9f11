import { deleteAlarm, saveAlarm } from "@/state/actions/alarmActions";
import { commitData, saveNight } from "@/state/actions/nightActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { eraseAllData } from "@/state/actions/storageActions";
import { restoreBackup } from "@/state/actions/transferActions";
import { MINUTE } from "@/utils/time/units";

import { LONDON } from "../../support/seed";
import { sleepOn, sleepsFrom } from "../../support/sleeps";
import { startTestApp } from "../../support/testApp";
import { backUp, belongingsOf, open } from "../transfer/appSupport";

const records = sleepsFrom("2027-01-02", 5, "23:00-07:00").map((night) => ({ night }));

/** A restore onto a phone with a 05:00 alarm, stuck on a slow disk until `finish`. */
const startRestore = async (withSettings = true) => {
    const old = await startTestApp({ settings: LONDON, alarms: [{ hour: 6 }] });
    await old.dispatch(commitData({ records }));
    const app = await startTestApp({ alarms: [{ id: "own", hour: 5 }] });
    const { backup } = await open(app, await backUp(old));

    const release = app.services.storage.hold("multiSet");
    const restoring = app.store.dispatch(restoreBackup(backup, { withSettings }));
    await app.settle();
    const finish = async () => {
        release();
        await restoring.catch(() => {});
        await app.settle();
    };
    return { app, finish };
};

test("a restore that outlasts Delete all data brings nothing back", async () => {
    const { app, finish } = await startRestore();
    const erasing = app.store.dispatch(eraseAllData());
    await app.settle();
    await finish();
    await erasing;
    expect(await belongingsOf(app)).toMatchObject({ nights: [], alarms: [], rings: [] });
    expect([...app.services.storage.contents.keys()]).toEqual([]);
});

test("alarms and settings changed during a restore are kept with the restored ones", async () => {
    const { app, finish } = await startRestore();
    await app.dispatch(saveAlarm({ hour: 8 }));
    await app.dispatch(deleteAlarm("own"));
    await app.dispatch(settingsChanged({ sunriseOffsetMin: -30 }));
    await finish();

    const kept = await belongingsOf(app);
    expect(kept.alarms.map(({ hour }) => hour).sort()).toEqual([6, 8]);
    expect(kept.settings).toMatchObject({ placeName: "London", sunriseOffsetMin: -30 });
    expect(await belongingsOf(await app.reopen())).toEqual(kept);
});

test("an import never writes over a night that was saved just before it began", async () => {
    const app = await startTestApp();
    const { storage } = app.services;
    const night = sleepOn("2027-01-10", "23:00-07:00");
    const months = [];
    const set = storage.contents.set.bind(storage.contents);
    storage.contents.set = (key, text) => {
        if (key === "nights/2027-01") months.push(text);
        return set(key, text);
    };

    const release = storage.hold("multiSet");
    await app.dispatch(settingsChanged({ sunriseOffsetMin: 5 }));
    const importing = app.store.dispatch(commitData({ records }));
    await app.settle();
    await app.dispatch(saveNight(night));
    release();
    await importing;
    await app.settle();

    // A kill can follow any one of these writes.
    expect(months.map((text) => text.includes(night.id))).not.toContain(false);
    expect(app.stored("nights/2027-01")).toHaveLength(6);
});

test("a night that a kill left in two months counts once", async () => {
    const night = sleepOn("2026-03-31", "23:00-07:00");
    const moved = sleepOn("2026-04-02", "23:00-07:00", { id: night.id });
    const app = await startTestApp({
        stored: { "nights/2026-03": [night], "nights/2026-04": [moved] }
    });
    expect((await belongingsOf(app)).nights).toHaveLength(1);
});

test("a damaged value on a full disk is left as it is, and the app still opens", async () => {
    const app = await startTestApp({ alarms: [{ hour: 7 }] });
    const { storage } = app.services;
    app.kill();
    storage.contents.set("sounds", '[{"id":');
    const mend = storage.fail("multiSet");
    await app.reopen();
    expect(app.state()).toMatchObject({ alarms: [{ hour: 7 }], unreadable: ["sounds"] });
    expect(storage.contents.get("sounds")).toBe('[{"id":');

    mend();
    await app.advance(MINUTE);
    const written = storage.writes
        .map(({ key }) => key)
        .filter((key) => /sounds/.test(key));
    expect(written).toEqual([expect.stringMatching(/^aside\//), "sounds"]);
    expect(storage.contents.get(written[0])).toBe('[{"id":');
});

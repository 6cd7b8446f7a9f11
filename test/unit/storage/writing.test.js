import {
    commitData,
    deleteNights,
    loadHistory,
    saveNight
} from "@/state/actions/nightActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { MINUTE } from "@/utils/time/units";

import { sleepOn, sleepsFrom } from "../../support/sleeps";
import { startTestApp } from "../../support/testApp";

const EPOCHS = { start: "2026-01-01T00:00:00.000Z", data: "" };
const recordsOf = (nights) => nights.map((night) => ({ night, epochs: EPOCHS }));

const nightsAfterRestart = async (app) => {
    await app.reopen();
    await app.dispatch(loadHistory());
    return selectNights(app.state());
};

test("a failed write is shown, and retried until it lands", async () => {
    const app = await startTestApp();
    const mend = app.services.storage.fail("multiSet");
    await app.dispatch(settingsChanged({ sunriseOffsetMin: -15 }));
    await app.advance(5 * MINUTE);
    expect(app.state().device.canSave).toBe(false);

    mend();
    await app.advance(MINUTE);
    expect(app.state().device.canSave).toBe(true);
    expect(app.stored("settings").sunriseOffsetMin).toBe(-15);
    expect(app.stored("format")).toBe(1);
});

test("a setting that could not be read back is refused", async () => {
    const app = await startTestApp();
    expect(() => app.store.dispatch(settingsChanged({ lat: 91 }))).toThrow();
    expect(app.state().settings.lat).toBeNull();
});

test("a night saved into a month not yet read keeps that month's others", async () => {
    const [first, second] = sleepsFrom("2020-03-10", 2, "23:00-07:00");
    const app = await startTestApp({ stored: { "nights/2020-03": [first] } });
    await app.dispatch(saveNight(second));
    expect(await nightsAfterRestart(app)).toEqual([second, first]);
});

test("a night moved to another month is never absent from both", async () => {
    const night = sleepOn("2026-03-31", "23:00-07:00");
    const moved = sleepOn("2026-04-02", "23:00-07:00", { id: night.id });
    const app = await startTestApp();
    await app.dispatch(saveNight(night));

    const mend = app.services.storage.fail("multiSet");
    await app.dispatch(saveNight(moved));
    app.kill();
    mend();
    expect(await nightsAfterRestart(app)).toEqual([night]);

    await app.dispatch(saveNight(moved));
    expect(await nightsAfterRestart(app)).toEqual([moved]);
});

test("deleting a night deletes its epochs", async () => {
    const night = sleepOn("2026-03-10", "23:00-07:00");
    const app = await startTestApp();
    await app.dispatch(saveNight(night, EPOCHS));
    expect(app.stored(`epochs/${night.id}`)).toEqual(EPOCHS);

    await app.dispatch(deleteNights([night.id]));
    expect(app.stored(`epochs/${night.id}`)).toBeNull();
    expect(await nightsAfterRestart(app)).toEqual([]);
});

test("a night that closes during a long commit is kept with the committed ones", async () => {
    const app = await startTestApp();
    const records = recordsOf(sleepsFrom("2026-01-02", 100, "23:00-07:00"));
    const committing = app.store.dispatch(commitData({ records }));
    await new Promise((resolve) => setTimeout(resolve));
    await app.store.dispatch(saveNight(sleepOn("2026-01-20", "13:00-14:00")));
    await committing;
    await app.settle();
    expect(await nightsAfterRestart(app)).toHaveLength(101);
});

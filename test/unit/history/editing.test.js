import { createI18n } from "@/locales";
import { saveNight } from "@/state/actions/nightActions";
import { submitNight } from "@/state/actions/nightEditActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { epochsKey } from "@/state/storage/keys";
import { explainWakeQuality } from "@/utils/energy/explain";
import { range } from "@/utils/numbers";
import { packMinutes } from "@/utils/sleep/epochCodec";
import { finishNight } from "@/utils/sleep/finishNight";
import { offeredTags, withTypedTag } from "@/utils/sleep/tags";

import { sleepOn } from "../../support/sleeps";
import { startTestApp } from "../../support/testApp";

const at = (text) => Date.parse(`2027-02-${text}Z`);
const submit = (app, id, start, end, rest) =>
    app.dispatch(
        submitNight({ id, start: at(start), end: at(end), note: "", tags: [], ...rest })
    );

// Awake for the first hour, then lightly asleep.
const withTrackedNight = async (rest) => {
    const fields = sleepOn("2027-02-05", "23:00-07:00", { origin: "tracked", ...rest });
    const minutes = range(0, 480).map((n) => ({ motion: n < 60 ? 0.8 : 0.2 }));
    const { night, epochs } = finishNight(fields, packMinutes(fields.start, minutes));
    const app = await startTestApp({ now: at("05T12:00"), zone: "Europe/London" });
    await app.dispatch(saveNight(night, epochs));
    return { app, night };
};

test("a night added by hand gets no stages", async () => {
    const { app } = await withTrackedNight();
    expect(
        await submit(app, undefined, "03T22:30", "04T06:00", { note: "=1+1" })
    ).toBeNull();
    await app.reopen();
    expect(selectNights(app.state())[1]).toMatchObject({
        origin: "manual",
        note: "=1+1",
        summary: {
            durationMin: 450,
            stageMinutes: null,
            awakenings: null,
            wakeQuality: null
        }
    });
});

test.each([
    ["04T07:00", "03T23:00", "order"],
    ["04T07:00", "04T07:00", "order"],
    ["05T11:00", "05T12:01", "future"],
    ["05T06:59", "05T09:00", "overlap"],
    ["04T20:00", "05T09:00", "overlap"]
])("%s to %s is refused: %s", async (start, end, reason) => {
    const { app, night } = await withTrackedNight();
    expect(await submit(app, undefined, start, end)).toMatchObject({ reason });
    expect(selectNights(app.state())).toEqual([night]);
});

test("a sleep may start as another ends", async () => {
    const { app } = await withTrackedNight();
    expect(await submit(app, undefined, "05T07:00", "05T09:00")).toBeNull();
});

test("a correction restages the night, and undoing it loses nothing", async () => {
    const { app, night } = await withTrackedNight({
        firstRingAt: "2027-02-05T07:00:00Z",
        actualWake: "2027-02-05T07:00:00Z",
        sounds: { heardSec: 28_800, snoreSec: 600, talkSec: 5, noiseSec: 9, snoreDb: -30 }
    });
    const epochs = app.stored(epochsKey(night.id));
    await submit(app, night.id, "05T01:00", "05T06:00");
    expect(selectNights(app.state())[0].summary).toMatchObject({
        durationMin: 300,
        asleepMin: 300,
        stageAtAlarm: null
    });

    await app.reopen();
    await submit(app, night.id, "04T23:00", "05T07:00");
    expect(selectNights(app.state())).toEqual([night]);
    expect(app.stored(epochsKey(night.id))).toEqual(epochs);
});

test("a correction that would lose a figure is saved only once that is accepted", async () => {
    const night = sleepOn("2027-02-05", "23:00-07:00", {
        origin: "imported",
        reportedAsleepMin: 430
    });
    const app = await startTestApp({ now: at("05T12:00") });
    await app.dispatch(saveNight(night));
    await submit(app, night.id, "04T23:00", "05T07:00", { note: "Cold" });

    const cut = [night.id, "04T23:00", "05T06:30"];
    expect(await submit(app, ...cut)).toEqual({ lost: ["asleep"] });
    expect(selectNights(app.state())).toEqual([{ ...night, note: "Cold" }]);

    expect(await submit(app, ...cut, { acceptsLoss: true })).toBeNull();
    expect(selectNights(app.state())).toMatchObject([
        { reportedAsleepMin: null, summary: { durationMin: 450 } }
    ]);
});

test("a mistyped year is refused", async () => {
    const { app } = await withTrackedNight();
    const start = Date.parse("0027-02-03T23:00Z");
    expect(await submit(app, undefined, "03T23:00", "04T07:00", { start })).toEqual({
        reason: "long"
    });
});

test("time before the recording began is not time spent falling asleep", async () => {
    const { app, night } = await withTrackedNight();
    await submit(app, night.id, "04T21:00", "05T07:00");
    expect(selectNights(app.state())[0].summary).toMatchObject({
        staging: "staged",
        latencyMin: null
    });
});

test("a night corrected to end before its alarm has no wake quality", async () => {
    const { app, night } = await withTrackedNight({
        firstRingAt: "2027-02-05T06:51:00Z",
        actualWake: "2027-02-05T07:00:00Z",
        snoozes: 1
    });
    await submit(app, night.id, "04T23:00", "05T05:00");
    const [early] = selectNights(app.state());
    expect(early.summary.wakeQuality).toBeNull();
    expect(explainWakeQuality(early, app.services.i18n.t)).toMatch(/^No alarm ended/);

    await submit(app, night.id, "04T23:00", "05T07:20");
    expect(selectNights(app.state())[0].summary.wakeQuality).toBe(80);
});

test("a night with no place keeps its solar night only while it keeps its date", async () => {
    const { app } = await withTrackedNight();
    const night = { ...sleepOn("2027-02-03", "23:00-07:00"), lat: null, lon: null };
    await app.dispatch(saveNight(night));
    await submit(app, night.id, "02T23:30", "03T07:00");
    expect(selectNights(app.state())[1].summary.alignment).toBe(100);
    const moved = [night.id, "01T23:30", "02T07:00"];
    expect(await submit(app, ...moved)).toEqual({ lost: ["alignment"] });
    await submit(app, ...moved, { acceptsLoss: true });
    expect(selectNights(app.state())[1].summary.alignment).toBeNull();
});

test("a typed tag joins the one it matches", () => {
    const { t } = createI18n();
    const known = offeredTags([{ tags: ["Nose strip"] }]);
    expect(withTypedTag(t, [], " #LATE  Coffee", known)).toEqual(["late coffee"]);
    expect(withTypedTag(t, ["stress"], "nose strip", known)).toEqual([
        "stress",
        "Nose strip"
    ]);
    expect(withTypedTag(t, ["stress"], "  ", known)).toEqual(["stress"]);
});

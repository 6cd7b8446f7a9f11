import { stopRing } from "@/state/actions/ringActions";
import { stopTracking } from "@/state/actions/sessionActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { range, sum } from "@/utils/numbers";
import { MINUTE, toMs } from "@/utils/time/units";

import { atMinute, startInBed } from "../../support/inBed";
import { seededRandom } from "../../support/random";

const NIGHT = { premium: true, settings: { windDownMin: 10 } };

/** Sleeps 36 minutes and stops, but is killed in place of writing the key numbered `fatal`. */
const sleepUntilWrite = async (fatal) => {
    const app = await startInBed(NIGHT);
    const { storage } = app.services;
    const { multiSet } = storage;
    let writes = 0;
    let killedAt = null;
    // Key by key, because on iOS nothing is atomic across keys.
    storage.multiSet = async (pairs) => {
        for (const pair of pairs) {
            if (writes++ === fatal) {
                killedAt = app.now();
                return app.kill();
            }
            await multiSet([pair]);
        }
    };
    await app.until(36.5);
    if (killedAt === null) await app.dispatch(stopTracking());
    return { app, writes, killedAt };
};

test("killed at any write, the app loses at most a minute and the alarm is armed", async () => {
    const { writes } = await sleepUntilWrite(Infinity);
    const random = seededRandom(4);
    const anywhere = range(0, 24).map(() => Math.floor(random() * writes));

    for (const fatal of new Set([
        ...range(0, 3),
        ...anywhere,
        ...range(writes - 10, writes)
    ])) {
        const { app, killedAt } = await sleepUntilWrite(fatal);
        await app.reopen();
        const night = app.night();
        const minutes = Math.floor((toMs(night.end) - toMs(night.start)) / MINUTE);

        expect(selectNights(app.state())).toHaveLength(1);
        expect(killedAt - toMs(night.end)).toBeGreaterThanOrEqual(0);
        expect(killedAt - toMs(night.end)).toBeLessThanOrEqual(MINUTE);
        expect(night.state).toBe(minutes < 30 ? "aborted" : "done");
        expect(
            app
                .epochs()
                .slice(0, minutes)
                .filter(({ motion }) => motion !== null)
        ).toHaveLength(minutes);
        expect(app.stored("session")).toBeNull();
        expect(app.state().unreadable).toEqual([]);
        expect(app.ringTimes()).toEqual([atMinute(60)]);
    }
});

test("a killed night closes at its last epoch, and its alarm still rings", async () => {
    const app = await startInBed();
    await app.until(40.7);
    app.kill();
    await app.until(60.5);
    expect(app.phone.get().tray).toHaveLength(1);
    await app.reopen();
    expect(app.services.speaker.isAudible()).toBe(true);
    await app.dispatch(stopRing());
    expect(app.night()).toMatchObject({
        endedBy: "killed",
        end: atMinute(40),
        actualWake: null
    });
});

test("a night that storage refused is saved whole once it accepts writes again", async () => {
    const app = await startInBed();
    const mend = app.services.storage.fail("multiSet");
    await app.until(60);
    await app.dispatch(stopRing());
    const night = app.night();
    mend();
    await app.until(61);
    await app.reopen();
    expect(app.night()).toEqual({ ...night, endedBy: "alarm" });
    expect(app.epochs()[59].motion).not.toBeNull();
});

test("a 16-hour night takes at most 5 KB", async () => {
    const app = await startInBed({ ...NIGHT, alarms: [{ hour: 16 }] });
    await app.until(16 * 60);
    await app.dispatch(stopRing());
    const history = [...app.services.storage.contents].filter(([key]) =>
        key.includes("/")
    );
    expect(app.night().summary).toMatchObject({ staging: "staged", durationMin: 960 });
    expect(sum(history.flat().map((text) => text.length))).toBeLessThanOrEqual(5000);
});

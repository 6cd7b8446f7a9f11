import { createChance } from "../../scripts/train/chance";
import { DAY, HOUR, MINUTE } from "./almanac";
import { PLACES, addAlarm } from "./edits";
import * as events from "./events";
import { createJudge } from "./judge";
import { createOracle, nextRing } from "./oracle";
import { startRig } from "./rig";

const FIRST_START = Date.parse("2027-01-01T00:00:00Z");
const COUNTED = [
    "alarmDays",
    "rings",
    "beyondReach",
    "edits",
    "snoozes",
    "trips",
    "kills",
    "killsMidPass"
];

const { open, edit, editWhileCallsFail, editAndDieHalfWay, travel } = events;
const VISITS = [
    open,
    open,
    edit,
    edit,
    edit,
    edit,
    editWhileCallsFail,
    editAndDieHalfWay,
    travel
];

/** Time passes, and the sleeper answers most of what rings. */
const live = async (world, ms) => {
    const { app, dice } = world;
    const end = app.now() + ms;
    while (app.now() < end && (await events.wait(world, end - app.now(), true))) {
        if (dice.happens(0.15)) continue;
        await events.wait(world, dice.below(150_000));
        if (dice.happens(0.2)) await dice.pick(VISITS)(world);
        await events.answer(world);
        if (dice.happens(0.2)) await dice.pick(VISITS)(world);
        if (dice.happens(0.8)) events.close(world);
    }
};

const step = async (world) => {
    const { app, oracle, dice } = world;
    await dice.pick(VISITS)(world);
    if (dice.happens(0.25)) {
        if (dice.happens(0.5)) await app.background();
        return live(world, dice.below(4 * HOUR));
    }
    events.close(world);
    if (dice.happens(0.02)) return events.wait(world, (7 + dice.below(35)) * DAY);

    // Races live within a minute or two of a ring, so many visits are aimed there.
    const nearRing =
        nextRing(oracle, app.now()).at - app.now() + dice.below(3 * MINUTE) - 90_000;
    return live(world, dice.happens(0.4) && nearRing < DAY ? nearRing : dice.below(DAY));
};

/** One seeded life of `days` days. Resolves to `{ faults, tally }`. */
export const simulate = async (seed, days) => {
    const dice = createChance(seed);
    const home = PLACES[seed % PLACES.length];
    const platform = seed % 3 ? "ios" : "android";
    const judge = createJudge();
    const now = FIRST_START + dice.below(365 * DAY);
    const settings = { ...home, sunriseEnabled: true };
    const rig = await startRig(
        { now, platform, zone: home.homeZone, settings },
        judge,
        dice
    );

    const { app } = rig;
    const oracle = createOracle(app.state().settings, home.homeZone);
    const tally = Object.fromEntries(COUNTED.map((name) => [name, 0]));
    const world = { rig, app, oracle, judge, dice, platform, tally, reach: 0 };

    for (let n = dice.pick([1, 2, 4, 8, 19]); n > 0; n--) await edit(world, addAlarm);
    while (app.now() < now + days * DAY) await step(world);
    rig.kill();
    return { faults: judge.faults, tally: { ...tally, failedCalls: rig.failedCalls } };
};

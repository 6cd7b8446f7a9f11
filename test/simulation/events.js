// What happens to the phone and its owner. Each takes the world of one simulated life.
import { snoozeRing, stopRing } from "@/state/actions/ringActions";

import { DAY, MINUTE } from "./almanac";
import { EDITS, PLACES } from "./edits";
import { forecast, nextRing, passRing } from "./oracle";

// Three slots to a ring, less the reminder and room for snoozes.
const FEWEST_RINGS = { ios: 18, android: 160 };

const armedRings = (app) =>
    app.pending().flatMap(({ at, payload }) => (payload.kind === "ring" ? [at] : []));

/** Lets time pass, and checks each ring on the way. `untilRing` stops at the first heard. */
export const wait = async (world, ms, untilRing = false) => {
    const { rig, app, oracle, judge, tally } = world;
    const [start, end] = [app.now(), app.now() + ms];
    let heard = false;

    for (
        let ring;
        !(heard && untilRing) && (ring = nextRing(oracle, app.now())).at <= end;
    ) {
        passRing(oracle, ring);
        judge.expect(ring);
        await app.advanceTo(ring.at);
        const isOpen = rig.isAlive && app.phone.get().inForeground;
        heard = isOpen
            ? judge.heard("app", ring.at) && app.services.speaker.isAudible()
            : judge.heard("notification", ring.at);

        if (isOpen && judge.heard("notification", ring.at))
            judge.fault("doubled", ring.at, "both");
        if (heard) tally.rings++;
        else if (!rig.isAlive && ring.at > world.reach) tally.beyondReach++;
        else judge.fault("missed", ring.at, isOpen ? "app" : "notification");
    }
    if (!(heard && untilRing)) await app.advanceTo(end);
    const alarmsOn = oracle.alarms.filter(({ enabled }) => enabled).length;
    tally.alarmDays += (alarmsOn * (app.now() - start)) / DAY;
    return heard;
};

export const open = async ({ rig, app, judge }) => {
    await rig.open();
    const latest = judge.waiting(app.now()).at(-1);
    const mustRing = latest && app.now() - latest.at <= 30 * MINUTE;
    if (mustRing && !app.state().ring.active)
        judge.fault("missed", latest.at, "on opening");
    if (!latest && app.services.speaker.playing())
        judge.fault("ghost", app.now(), "on opening");
};

/** The plan's reach is where its rings end, and must be as far as the cap allows. */
export const close = (world) => {
    const { rig, app, oracle, judge, platform } = world;
    if (!rig.isAlive) return;
    rig.kill();
    world.tally.kills++;
    world.reach = Math.max(0, ...armedRings(app));
    const owed = forecast(oracle, app.now(), FEWEST_RINGS[platform]);
    const short = owed.find((at) => at > world.reach && at < app.now() + 29 * DAY);
    if (short) judge.fault("missed", short, "short plan");
};

export const edit = async (world, make = world.dice.pick(EDITS)) => {
    const { app, oracle, dice } = world;
    await open(world);
    const action = make({
        oracle,
        dice,
        now: app.now(),
        alarm: dice.pick(oracle.alarms)
    });
    if (!action) return;
    world.tally.edits++;
    await app.dispatch(action);
};

export const editWhileCallsFail = async (world) => {
    world.rig.failRate = world.dice.pick([0.1, 0.5, 1]);
    await edit(world);
    await wait(world, 20_000);
    world.rig.failRate = 0;
    await wait(world, MINUTE);
};

export const editAndDieHalfWay = async (world) => {
    const { rig, app, oracle, judge, dice } = world;
    await open(world);
    const before = nextRing(oracle, app.now()).at;
    rig.callsToLive = 1 + dice.below(dice.pick([4, 40]));
    await edit(world);
    rig.callsToLive = Infinity;
    if (!rig.isAlive) world.tally.killsMidPass++;

    const after = nextRing(oracle, app.now()).at;
    const isArmed = (at) => at > app.now() + 29 * DAY || armedRings(app).includes(at);
    if (!isArmed(before) && !isArmed(after))
        judge.fault("missed", after, "killed mid-pass");
    await open(world);
};

export const travel = async (world) => {
    const { app, oracle, dice } = world;
    await open(world);
    await (dice.happens(0.5) ? close(world) : app.background());
    oracle.zone = dice.pick(PLACES).homeZone;
    app.phone.set({ zone: oracle.zone });
    world.tally.trips++;
    await open(world);
};

export const answer = async (world) => {
    const { rig, app, oracle, judge, dice } = world;
    const waiting = judge.waiting(app.now());
    const [{ alarm, snoozes }, ...others] = waiting.flatMap(({ parts }) => parts);
    const isSnooze = alarm && !others.length && snoozes < 3 && dice.happens(0.5);

    const latest = app.phone.get().tray.findLast(({ soundId }) => soundId);
    if (latest?.at >= waiting.at(-1).at && dice.happens(0.6)) {
        app.services.scheduler.tap(isSnooze ? "snooze" : "stop", latest);
        await rig.open();
    } else {
        await open(world);
        await app.dispatch(isSnooze ? snoozeRing() : stopRing());
    }

    judge.answer();
    await open(world);
    if (!isSnooze) return;
    oracle.timers.push({
        alarm,
        at: app.now() + alarm.snoozeMin * MINUTE,
        snoozes: snoozes + 1
    });
    world.tally.snoozes++;
};

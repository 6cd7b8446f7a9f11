import { createTurns } from "@/utils/inTurn";

import { createManualClock } from "../../test/services/clock";
import { createListeners } from "../../test/services/listeners";
import { keepSaved, loadSaved } from "./saved";

const TICK_MS = 40;
const LONGEST_FAST_TICK_MS = 250;

// Unlike a timeout, a message is not held back by 4 ms.
const createSettle = () => {
    const { port1, port2 } = new MessageChannel();
    const waiting = [];
    port1.onmessage = () => waiting.shift()();
    return () =>
        new Promise((resolve) => {
            waiting.push(resolve);
            port2.postMessage(null);
        });
};

/**
 * The manual clock, wound on by real time at some speed (0 holds it). Across a reload it
 * keeps its distance from real time. It waits for `drain()` after each timer, so that real
 * reads and writes keep up with it as they would on a phone.
 */
export const createDevClock = (drain) => {
    const saved = loadSaved("clock") ?? {};
    let { speed = 1 } = saved;
    const away = speed === 1 && saved.realNow ? Date.now() - saved.realNow : 0;

    const nextTask = createSettle();
    const settle = async () => {
        do await nextTask();
        while (await drain());
    };
    const manual = createManualClock((saved.now ?? Date.now()) + away, settle);
    const listeners = createListeners();
    const save = keepSaved("clock", () => ({
        now: manual.now(),
        realNow: woundAt,
        speed
    }));
    let woundAt = Date.now();

    const turns = createTurns();
    const inTurn = (move) => turns(move).finally(listeners.emit);

    // The real time that a move takes is not added to it.
    const onRequest = (move) =>
        inTurn(async () => {
            await move();
            woundAt = Date.now();
            save();
        });

    const wind = () => {
        const passed = Math.max(0, Date.now() - woundAt);
        woundAt = Date.now();
        // Sped up, a slow computer runs slower instead of falling ever further behind.
        const counted = speed > 1 ? Math.min(passed, LONGEST_FAST_TICK_MS) : passed;
        return manual.advance(counted * speed);
    };
    const tick = () => inTurn(wind).finally(() => setTimeout(tick, TICK_MS));
    tick();

    return {
        now: manual.now,
        after: manual.after,
        every: manual.every,
        subscribe: listeners.add,

        advance: (ms) => onRequest(() => manual.advance(ms)),
        advanceTo: (instant) =>
            onRequest(() => manual.advanceTo(new Date(instant).getTime())),
        jump: (ms) => onRequest(() => manual.jump(ms)),
        set: (instant) => onRequest(() => manual.jump(new Date(instant) - manual.now())),
        speed: () => speed,
        setSpeed: (times) => {
            speed = times;
            listeners.emit();
            save();
        }
    };
};

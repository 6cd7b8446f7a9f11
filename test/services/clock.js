// Taken at load, before a test's fake timers can replace it.
const { setImmediate } = globalThis;

const afterPromises = () => new Promise((resolve) => setImmediate(resolve));

/** A Timekeeper that moves only when it is told to. */
export const createManualClock = (start, settle = afterPromises) => {
    const timers = new Set();
    let now = start;

    const add = (timer) => {
        timers.add(timer);
        return () => void timers.delete(timer);
    };

    const firstDue = (limit) => {
        let first = null;
        for (const timer of timers) {
            if (timer.at <= limit && (!first || timer.at < first.at)) first = timer;
        }
        return first;
    };

    const advanceTo = async (target) => {
        await settle();
        for (let timer; (timer = firstDue(target));) {
            now = Math.max(now, timer.at);
            if (timer.period) timer.at = now + timer.period;
            else timers.delete(timer);
            timer.callback();
            if (!timer.period) await settle();
        }
        now = Math.max(now, target);
        await settle();
    };

    return {
        now: () => now,
        after: (ms, callback) => add({ at: now + Math.max(0, ms), callback }),

        /** For sensors, which tick too often to wait for promises each time. */
        every: (period, callback) => add({ at: now + period, period, callback }),
        settle,
        /** Time passes on a live phone: each timer runs at its own time. */
        advance: (ms) => advanceTo(now + ms),
        advanceTo,
        /** Forwards, timers fire late, as after a suspend. Backwards, they keep their wait. */
        jump: (ms) => {
            now += ms;
            if (ms < 0) timers.forEach((timer) => (timer.at += ms));
            return advanceTo(now);
        }
    };
};

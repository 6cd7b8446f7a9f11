import { startTestApp } from "../support/testApp";
import { MINUTE } from "./almanac";

/** The real app on a pretend phone, wired to a judge, with a Scheduler that can be upset. */
export const startRig = async (options, judge, dice) => {
    const app = await startTestApp(options);
    const rig = {
        app,
        isAlive: true,
        failRate: 0,
        callsToLive: Infinity,
        failedCalls: 0
    };

    const shown = new Set();
    app.phone.subscribe(() => {
        const item = app.phone.get().tray.at(-1);
        if (!item || shown.has(item.id)) return;
        shown.add(item.id);
        const minutesLate = { ring: [0], "follow-up": [1, 2] }[item.payload.kind];
        const dueAt = minutesLate?.map((minutes) => app.now() - minutes * MINUTE);
        if (dueAt) judge.hear("notification", app.now(), dueAt);
    });

    const watchRinger = () => {
        let last = null;
        const look = () => {
            const at = app.state().ring.active?.occurrence.at ?? null;
            if (at !== null && at !== last) judge.hear("app", at, [at]);
            last = at;
        };
        // A ring that a kill cut short carries on after the launch.
        const carried = app.state().ring.active?.occurrence.at;
        if (carried && judge.heard("app", carried)) last = carried;
        look();
        app.store.subscribe(look);
    };
    watchRinger();

    rig.kill = () => {
        app.kill();
        rig.isAlive = false;
    };

    rig.open = async () => {
        app.services.calls.length = 0;
        if (rig.isAlive) return app.foreground();
        rig.isAlive = true;
        await app.reopen();
        watchRinger();
    };

    const { scheduler } = app.services;
    for (const method of ["pending", "schedule", "cancel"]) {
        const call = scheduler[method];
        scheduler[method] = async (...args) => {
            const failure = dice.happens(rig.failRate) && dice.pick(["before", "after"]);
            // A call can also take effect and still report an error.
            const result = failure === "before" ? null : await call(...args);
            if (--rig.callsToLive === 0) await app.services.vault.flush().then(rig.kill);
            if (!failure) return result;
            rig.failedCalls++;
            throw new Error("Failed on purpose");
        };
    }
    return rig;
};

import * as v from "valibot";

import { goalChanges } from "@/utils/alarms/goals";
import { GOALS, Settings } from "@/utils/model/settings";

const choose = (settings, goal) => ({ ...settings, ...goalChanges(goal, settings) });

test.each(GOALS)("a new user who first chose %s keeps nothing of it", (first) => {
    const fresh = v.parse(Settings, {});
    for (const goal of GOALS) {
        expect(choose(choose(fresh, first), goal)).toEqual(choose(fresh, goal));
    }
});

test("a later change of goal keeps the user's own offset", () => {
    const own = v.parse(Settings, {
        onboarded: true,
        goal: "early",
        sunriseOffsetMin: -45
    });
    expect(choose(own, "gentle").sunriseOffsetMin).toBe(-45);
});

import { member, sleeper } from "./people";
import { scene } from "./scene";
import { press, refuseReads, reload } from "./steps";

const fourWeeks = ({ page }) => page.getByRole("radio", { name: "28" }).click();
const OLD = [
    { start: "2026-10-01T22:00:00Z", end: "2026-10-02T16:30:00Z", origin: "imported" }
];

export const sleep = {
    empty: scene("sleep.empty.title", { path: "/sleep" }),
    week: scene("sleep.trend.duration", member(15, "/sleep")),
    month: scene("sleep.trend.duration", member(30, "/sleep"), fourWeeks),
    stale: scene("sleep.trend.none", member(OLD, "/sleep")),
    locked: scene("sleep.older.export", sleeper({}, { nights: 12, path: "/sleep" })),
    "delete-older": scene(
        "sleep.delete.body",
        sleeper({}, { nights: 12, path: "/sleep" }),
        press("common.actions.delete")
    ),
    unreadable: scene(
        "common.historyFailed.title",
        member(3, "/sleep"),
        refuseReads("nights/"),
        reload
    ),
    "snoring-empty": scene("sleep.snoring.none", member(0, "/snoring")),
    "snoring-locked": scene("common.premium.unlock", { path: "/snoring" }),
    snoring: scene("sounds.compare.basis", member(30, "/snoring")),
    "snoring-loudness": scene(
        "sounds.compare.hint",
        member(3, "/snoring"),
        press("sounds.trend.db")
    )
};

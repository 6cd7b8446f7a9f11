import { settingsChanged } from "@/state/actions/settingsActions";

import { sleeper } from "./people";
import { scene } from "./scene";
import { dispatch, fail, go, refuseReads } from "./steps";

const failToSave = [
    fail("storage", "multiSet"),
    dispatch(settingsChanged({ goal: "early" }))
];
const notifications = (answer) => ({ permissions: { notifications: answer } });

// The driver's own reload waits for a store, which a failed launch never has.
const relaunch = ({ page }) => page.reload();
const stampNewer = ({ page }) =>
    page.evaluate(() => localStorage.setItem("format", "99"));
const losePickers = ({ page }) =>
    page.evaluate(() => delete window.eastsill.services.pickers);

export const shell = {
    "notifications-off": scene(
        "common.banner.notifications",
        sleeper({}, notifications("denied"))
    ),
    "not-saved": scene("common.banner.notSaved", sleeper(), ...failToSave),
    "all-banners": scene(
        "common.banner.unreadable.alarms",
        sleeper({}, { ...notifications("undetermined"), stored: { alarms: "damaged" } }),
        ...failToSave
    ),
    crash: scene(
        "common.crash.title",
        { path: "/about/terms" },
        losePickers,
        go("/sleep/edit")
    ),
    "launch-failed": scene("common.launch.failed", {}, refuseReads("settings"), relaunch),
    "launch-newer": scene("common.launch.newer", {}, stampNewer, relaunch)
};

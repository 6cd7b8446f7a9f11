import { LONG_PLACE, sleeper } from "./people";
import { scene } from "./scene";
import { press } from "./steps";

const next = press("common.actions.continue");
const keep = press("onboarding.place.keep");
const later = press("onboarding.later");

const NEW = {
    onboarded: false,
    permissions: { notifications: "undetermined", location: "refusing" }
};
const PLACED = sleeper({ sunriseEnabled: false, sunriseOffsetMin: 0 }, NEW);

export const onboarding = {
    goal: scene("onboarding.goal.title", NEW),
    place: scene("onboarding.place.title", NEW, next),
    "place-refused": scene("place.gps.denied", NEW, next, press("place.gps.use")),
    "place-kept": scene(
        "onboarding.place.keep",
        sleeper(LONG_PLACE, { path: "/onboarding" }),
        next
    ),
    sunrise: scene("onboarding.sunrise.tomorrow", PLACED, next, keep),
    "sunrise-limits": scene(
        "alarm.limits.switches.wakeLatestMin",
        PLACED,
        press("onboarding.goals.consistent.name"),
        next,
        keep
    ),
    "sunrise-no-place": scene("onboarding.sunrise.noPlace", NEW, next, later),
    notifications: scene("onboarding.notifications.title", NEW, next, later, next)
};

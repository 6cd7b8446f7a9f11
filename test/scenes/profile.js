import { toMs } from "@/utils/time/units";

import { DEFAULT_NOW } from "../services";
import { SUBSCRIPTION, entitlementFor } from "../services/billing";
import { LONG_PLACE, member, sleeper } from "./people";
import { scene } from "./scene";
import { fail, press } from "./steps";

const path = "/profile";
const erase = press("profile.erase.title");
const SUBSCRIBER = {
    purchase: SUBSCRIPTION.id,
    purchaseKnown: true,
    stored: { entitlement: entitlementFor(SUBSCRIPTION.id, toMs(DEFAULT_NOW)) }
};

export const profile = {
    free: scene("profile.plans.free", { path }),
    full: scene("energy.chronotype.confidence", member(30, path)),
    subscriber: scene(
        "sounds.settings.denied",
        sleeper(LONG_PLACE, {
            ...SUBSCRIBER,
            permissions: { microphone: "denied" },
            nights: 2,
            path
        })
    ),
    language: scene("profile.deviceLanguage", { path }, press("profile.language")),
    "delete-clips": scene(
        "sounds.settings.deleteBody",
        member(1, path),
        press("sounds.settings.deleteAll")
    ),
    erase: scene("profile.erase.body", { path }, erase),
    "erase-failed": scene(
        "profile.erase.failed",
        { path },
        fail("storage", "multiRemove"),
        erase,
        press("profile.erase.confirm")
    ),
    privacy: scene("about.privacy.title", { path: "/about/privacy" }),
    terms: scene("about.terms.title", { path: "/about/terms" }),
    credits: scene("about.credits.title", { path: "/about/credits" })
};

import * as v from "valibot";

import { Alarm, Sound } from "@/utils/model/alarm";
import { Entitlement } from "@/utils/model/entitlement";
import { OpenSession } from "@/utils/model/night";
import { Ring } from "@/utils/model/ring";
import { Settings } from "@/utils/model/settings";

/** The slices of state that last, each stored under its own name, with their schemas. */
export const SAVED_SLICES = {
    unreadable: v.array(v.string()),
    settings: Settings,
    alarms: v.array(Alarm),
    sounds: v.array(Sound),
    ring: Ring,
    session: OpenSession,
    entitlement: Entitlement
};

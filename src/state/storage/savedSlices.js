import * as v from "valibot";

import { Entitlement } from "@/utils/model/entitlement";
import { Settings } from "@/utils/model/settings";

/** The slices of state that last, each stored under its own name, with their schemas. */
export const SAVED_SLICES = {
    unreadable: v.array(v.string()),
    settings: Settings,
    entitlement: Entitlement
};

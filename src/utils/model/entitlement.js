import * as v from "valibot";

import { flag, instant, orNull } from "./fields";

export const Entitlement = v.object({
    premium: flag(false),
    productId: orNull(v.string()),
    expiresAt: orNull(instant),
    source: orNull(v.picklist(["subscription", "lifetime"])),
    checkedAt: orNull(instant)
});

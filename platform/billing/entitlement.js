import * as v from "valibot";

import { Entitlement } from "@/utils/model/entitlement";
import { toIso } from "@/utils/time/units";

import { findProduct } from "./products";

const isOwned = (purchase) =>
    purchase.purchaseState === "purchased" &&
    Boolean(findProduct(purchase.productId)) &&
    !purchase.revocationDateIOS &&
    !purchase.isSuspendedAndroid;

/** Only iOS gives one. Its grace period covers a renewal that is still being charged. */
const expiryOf = ({ expirationDateIOS, renewalInfoIOS }) =>
    expirationDateIOS
        ? Math.max(expirationDateIOS, renewalInfoIOS?.gracePeriodExpirationDate ?? 0)
        : null;

const sourceOf = ({ productId }) => findProduct(productId).source;

/** StoreKit also announces old and refunded transactions, which unlock nothing. */
export const unlocks = (purchase) =>
    isOwned(purchase) && (expiryOf(purchase) ?? Infinity) > Date.now();

/** The best of the user's current purchases: lifetime, else the latest subscription. */
export const toEntitlement = (purchases) => {
    const owned = purchases.filter(isOwned).sort((a, b) => expiryOf(b) - expiryOf(a));
    const best = owned.find((purchase) => sourceOf(purchase) === "lifetime") ?? owned[0];
    return v.parse(Entitlement, {
        checkedAt: toIso(Date.now()),
        ...(best && {
            premium: true,
            productId: best.productId,
            source: sourceOf(best),
            expiresAt: expiryOf(best) && toIso(expiryOf(best))
        })
    });
};

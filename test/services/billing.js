import { BillingError } from "@/services/billing";
import { DAY, SECOND, toIso } from "@/utils/time/units";

import { createListeners } from "./listeners";

export const SUBSCRIPTION = {
    id: "premium.yearly",
    source: "subscription",
    priceText: "£19.99",
    period: { unit: "year", count: 1 },
    trial: { unit: "day", count: 7 }
};

export const LIFETIME = {
    id: "premium.lifetime",
    source: "lifetime",
    priceText: "£49.99",
    period: null,
    trial: null
};

const PRODUCTS = [SUBSCRIPTION, LIFETIME];

export const STORE_BEHAVIOURS = [
    "succeeds",
    // Every call takes 5 s.
    "slow",
    // Every call takes 20 s, which is past the app's timeout, and then succeeds.
    "late",
    // The person spends a minute on the store's sheet.
    "lingers",
    // A purchase ends with that error; a restore can fail or be cancelled too.
    "failed",
    "cancelled",
    "pending",
    // Every call fails.
    "unreachable"
];

const DELAY = { slow: 5 * SECOND, late: 20 * SECOND };

/** What owning a product, or null, gives at a moment. A subscription keeps renewing. */
export const entitlementFor = (productId, now) => ({
    premium: productId !== null,
    productId,
    expiresAt: productId === SUBSCRIPTION.id ? toIso(now + 365 * DAY) : null,
    source: PRODUCTS.find(({ id }) => id === productId)?.source ?? null,
    checkedAt: toIso(now)
});

/** The local BillingService. */
export const createBilling = (phone, clock) => {
    const listeners = createListeners();
    const wait = (ms) => new Promise((resolve) => clock.after(ms, resolve));

    const current = () => {
        const { purchase, purchaseKnown } = phone.get();
        return entitlementFor(purchaseKnown ? purchase : null, clock.now());
    };

    const reachStore = async () => {
        const { storeBehaviour } = phone.get();
        if (storeBehaviour === "unreachable") throw new BillingError("unreachable");
        if (DELAY[storeBehaviour]) await wait(DELAY[storeBehaviour]);
    };

    const showSheet = async (hooks, errors) => {
        const { storeBehaviour } = phone.get();
        await reachStore();
        hooks?.onSheet?.(true);
        if (storeBehaviour === "lingers") await wait(60 * SECOND);
        hooks?.onSheet?.(false);
        if (errors.includes(storeBehaviour)) throw new BillingError(storeBehaviour);
    };

    const complete = (productId) => {
        phone.set({ purchase: productId, purchaseKnown: true });
        listeners.emit(current());
        return current();
    };

    return {
        getProducts: () => reachStore().then(() => PRODUCTS),
        purchase: async (productId, hooks) => {
            if (!PRODUCTS.some(({ id }) => id === productId)) {
                throw new BillingError("failed");
            }
            await showSheet(hooks, ["failed", "cancelled", "pending"]);
            return complete(productId);
        },
        restore: async (hooks) => {
            await showSheet(hooks, ["failed", "cancelled"]);
            phone.set({ purchaseKnown: true });
            return current();
        },
        getEntitlement: () => reachStore().then(current),
        onEntitlement: listeners.add,

        /** A payment goes through outside any call, as a pending one does. */
        complete
    };
};

/** Wraps a Storage so that once the app erases itself, only Restore finds the purchase. */
export const forgettingPurchase = (storage, phone) => ({
    ...storage,
    multiRemove: async (keys) => {
        await storage.multiRemove(keys);
        if (keys.includes("entitlement")) phone.set({ purchaseKnown: false });
    }
});

import { createAction } from "@reduxjs/toolkit";

import { withStoreTimeout } from "@/utils/premium/storeTimeout";

import { entitlementChanged } from "./entitlementActions";
import { toastShown } from "./toastActions";

const OUT_OF_REACH = ["unreachable", "timeout"];

/** Takes the fields of `state.billing` that change. */
export const billingChanged = createAction("billing/changed");

export const loadProducts =
    () =>
    async (dispatch, getState, { billing, clock }) => {
        dispatch(billingChanged({ products: null, productsFailed: false }));
        try {
            const products = await withStoreTimeout(clock.after, () =>
                billing.getProducts()
            );
            dispatch(billingChanged({ products, productsFailed: false }));
        } catch {
            dispatch(billingChanged({ productsFailed: true }));
        }
    };

// Offline, a store may answer "nothing owned" from its own cache. Prices prove a connection.
const confirmed = async (billing, entitlement) => {
    if (!entitlement.premium) await billing.getProducts();
    return entitlement;
};

/** Asks the store quietly. Out of reach, it leaves the cached entitlement to stand. */
export const refreshEntitlement =
    () =>
    async (dispatch, getState, { billing }) => {
        const cached = getState().entitlement;
        const fresh = await billing
            .getEntitlement()
            .then((answer) => (cached.premium ? confirmed(billing, answer) : answer))
            .catch(() => null);
        // A purchase that landed meanwhile is newer than this answer.
        if (!fresh || getState().entitlement !== cached) return;
        if (fresh.premium || cached.premium) dispatch(entitlementChanged(fresh));
    };

const transact =
    (busy, call) =>
    async (dispatch, getState, { billing, clock }) => {
        if (getState().billing.busy) return;
        dispatch(billingChanged({ busy }));

        // Inside the call, so that a success after the timeout still unlocks.
        const unlocking = async (hooks) => {
            const entitlement = await call(billing, hooks);
            if (entitlement.premium) dispatch(entitlementChanged(entitlement));
            dispatch(
                toastShown(
                    entitlement.premium ? "paywall.active" : "paywall.nothingToRestore"
                )
            );
        };

        try {
            await withStoreTimeout(clock.after, unlocking);
        } catch ({ code }) {
            if (code === "pending") dispatch(billingChanged({ pending: true }));
            else if (OUT_OF_REACH.includes(code))
                dispatch(toastShown("paywall.noAnswer"));
            else if (code !== "cancelled") dispatch(toastShown(`paywall.failed.${busy}`));
        }
        dispatch(billingChanged({ busy: null }));
    };

export const purchase = (productId) =>
    transact("purchase", (billing, hooks) => billing.purchase(productId, hooks));

export const restorePurchase = () =>
    transact("restore", async (billing, hooks) =>
        confirmed(billing, await billing.restore(hooks))
    );

import * as Store from "expo-iap";
import { Platform } from "react-native";

import { BillingError } from "@/services/billing";

import { checkOut } from "./checkout";
import { createConnection } from "./connection";
import { toEntitlement, unlocks } from "./entitlement";
import { fetchOffer } from "./offers";
import { PRODUCTS, findProduct } from "./products";

const onSheetDuring = async (hooks, call) => {
    hooks?.onSheet?.(true);
    try {
        return await call();
    } finally {
        hooks?.onSheet?.(false);
    }
};

const getProducts = async () => {
    const offers = (await Promise.all(PRODUCTS.map(fetchOffer))).filter(Boolean);
    if (!offers.length) throw new BillingError("unreachable");
    return offers.map(({ product }) => product);
};

export const createBilling = () => {
    const connected = createConnection();
    const listeners = new Set();
    const finished = new Set();

    // Google refunds a purchase left unfinished for 3 days. A failure does not hold up the
    // unlock, and the next check tries again.
    const finish = (purchase) => {
        const { id, purchaseState, isAcknowledgedAndroid } = purchase;
        if (purchaseState !== "purchased" || isAcknowledgedAndroid || finished.has(id))
            return;
        finished.add(id);
        Store.finishTransaction({ purchase, isConsumable: false }).catch(() =>
            finished.delete(id)
        );
    };

    const readPurchases = async () => {
        const purchases = await Store.getAvailablePurchases();
        purchases.forEach(finish);
        return purchases;
    };

    const getEntitlement = async () => toEntitlement(await readPurchases());

    // What has just been paid for counts, even if the store's list lags or is out of reach.
    const accept = async (purchase) => {
        finish(purchase);
        const known = await readPurchases().catch(() => []);
        return toEntitlement(unlocks(purchase) ? [purchase, ...known] : known);
    };

    const purchase = async (productId, hooks) => {
        const offer = await fetchOffer(findProduct(productId));
        if (!offer) throw new BillingError("unreachable");
        const bought = await onSheetDuring(hooks, () => checkOut(offer));
        const entitlement = await (bought ? accept(bought) : getEntitlement());
        if (!entitlement.premium) throw new BillingError("failed");
        return entitlement;
    };

    const restore = async (hooks) => {
        // Google Play needs no such step, and shows no sheet.
        if (Platform.OS === "ios") await onSheetDuring(hooks, Store.restorePurchases);
        return getEntitlement();
    };

    const sweep = async () => {
        await readPurchases();
        if (Platform.OS === "ios")
            (await Store.getPendingTransactionsIOS()).forEach(finish);
    };

    // Before connecting, because the store then sends what happened while the app was shut.
    Store.purchaseUpdatedListener(async (update) => {
        const entitlement = await accept(update);
        if (unlocks(update)) listeners.forEach((listener) => listener(entitlement));
    });
    // A launch without the store is normal, and the next call connects again.
    connected(sweep)().catch(() => {});

    return {
        getProducts: connected(getProducts),
        purchase: connected(purchase),
        restore: connected(restore),
        getEntitlement: connected(getEntitlement),
        onEntitlement: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        }
    };
};

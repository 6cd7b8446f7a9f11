import {
    ErrorCode,
    purchaseErrorListener,
    purchaseUpdatedListener,
    requestPurchase
} from "expo-iap";

import { BillingError } from "@/services/billing";

import { unlocks } from "./entitlement";

const isPending = ({ purchaseState }) => purchaseState === "pending";

/** Shows the payment sheet. Gives the purchase, or null if the user owned it already. */
export const checkOut = async ({ product, order }) => {
    let subscriptions = [];
    const outcome = new Promise((resolve, reject) => {
        const onPurchase = (purchase) => {
            if (purchase.productId !== product.id) return;
            if (isPending(purchase) || unlocks(purchase)) resolve(purchase);
        };
        subscriptions = [
            purchaseUpdatedListener(onPurchase),
            purchaseErrorListener(reject)
        ];
        // The result comes to the listeners, except a transaction that iOS has announced
        // before: only the promise gives that one.
        requestPurchase(order).then((result) => {
            const [purchase] = [result].flat();
            if (purchase) resolve(purchase);
        }, reject);
    });

    try {
        const purchase = await outcome;
        if (isPending(purchase)) throw new BillingError("pending");
        return purchase;
    } catch (error) {
        if (error.code === ErrorCode.AlreadyOwned) return null;
        throw error;
    } finally {
        subscriptions.forEach((subscription) => subscription.remove());
    }
};

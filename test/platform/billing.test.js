import * as Store from "expo-iap";

import { BillingError } from "@/services/billing";
import { DAY, toIso } from "@/utils/time/units";

import { createBilling } from "../../platform/billing/billing";
import {
    LIFETIME,
    YEARLY,
    bought,
    errors,
    resetStore,
    shop,
    updates
} from "./support/store";
import { NOW, resetSystem, runOn, settle } from "./support/system";

jest.mock("expo-iap", () => require("./support/store").library);

const onSheet = jest.fn();
const onEntitlement = jest.fn();
const finishedIds = () =>
    Store.finishTransaction.mock.calls.map(([{ purchase }]) => purchase.id);

const launch = async () => {
    const billing = createBilling();
    billing.onEntitlement(onEntitlement);
    await settle();
    return billing;
};

/** Buys, with `answer` as what happens on the sheet. Gives the entitlement or the error. */
const buy = async (productId, answer) => {
    const outcome = (await launch())
        .purchase(productId, { onSheet })
        .catch((error) => error);
    await settle();
    answer?.();
    await settle();
    return outcome;
};

beforeEach(() => {
    resetSystem();
    resetStore();
});

test("a purchase arrives through the listener, unlocks and is finished once", async () => {
    const purchase = bought(YEARLY, { expirationDateIOS: NOW + 7 * DAY });
    expect(await buy(YEARLY, () => updates.emit(purchase))).toEqual({
        premium: true,
        productId: YEARLY,
        source: "subscription",
        expiresAt: "2027-06-27T21:00:00.000Z",
        checkedAt: toIso(NOW)
    });
    expect(Store.finishTransaction.mock.calls).toEqual([
        [{ purchase, isConsumable: false }]
    ]);
    expect(onSheet.mock.calls).toEqual([[true], [false]]);
});

test.each([
    [Store.ErrorCode.UserCancelled, "cancelled"],
    [Store.ErrorCode.DeferredPayment, "pending"],
    [Store.ErrorCode.NetworkError, "unreachable"],
    [Store.ErrorCode.ServiceTimeout, "timeout"],
    [Store.ErrorCode.PurchaseError, "failed"]
])("the store's %s is %s", async (code, expected) => {
    const error = await buy(LIFETIME, () => errors.emit({ code }));
    expect(error).toBeInstanceOf(BillingError);
    expect(error.code).toBe(expected);
    expect(onSheet).toHaveBeenLastCalledWith(false);
    expect(errors.listeners.size).toBe(0);
});

test("a pending payment unlocks nothing until it clears", async () => {
    const pending = bought(LIFETIME, { purchaseState: "pending" });
    expect((await buy(LIFETIME, () => updates.emit(pending))).code).toBe("pending");
    expect(finishedIds()).toEqual([]);
    expect(onEntitlement).not.toHaveBeenCalled();

    updates.emit(bought(LIFETIME));
    await settle();
    expect(onEntitlement.mock.calls).toMatchObject([
        [{ premium: true, source: "lifetime" }]
    ]);
    expect(finishedIds()).toEqual([pending.id]);
});

test("an expired transaction is finished, and is not taken for the purchase", async () => {
    const outcome = await buy(YEARLY, () => {
        updates.emit(bought(YEARLY, { id: "old", expirationDateIOS: NOW - DAY }));
        errors.emit({ code: Store.ErrorCode.UserCancelled });
    });
    expect(outcome.code).toBe("cancelled");
    expect(onEntitlement).not.toHaveBeenCalled();
    expect(finishedIds()).toEqual(["old"]);
});

test("buying what is owned already unlocks", async () => {
    shop.owned = [bought(LIFETIME)];
    Store.requestPurchase.mockRejectedValueOnce({ code: Store.ErrorCode.AlreadyOwned });
    expect(await buy(LIFETIME)).toMatchObject({ premium: true });
});

test("a paid purchase unlocks though the store then goes away", async () => {
    const entitlement = await buy(LIFETIME, () => {
        const offline = { code: Store.ErrorCode.NetworkError };
        Store.getAvailablePurchases
            .mockRejectedValueOnce(offline)
            .mockRejectedValueOnce(offline);
        Store.finishTransaction.mockRejectedValueOnce(offline);
        updates.emit(bought(LIFETIME));
    });
    expect(entitlement).toMatchObject({ premium: true });
});

test("a launch finishes what was left, tries again later, and asks for no sign-in", async () => {
    shop.owned = [
        bought(LIFETIME, { id: "a" }),
        bought(YEARLY, { isAcknowledgedAndroid: true })
    ];
    shop.unfinished = [bought(YEARLY, { id: "b" })];
    Store.finishTransaction.mockRejectedValueOnce(new Error("offline"));
    await (await launch()).getEntitlement();
    expect(finishedIds()).toEqual(["a", "b", "a"]);
    expect(Store.restorePurchases).not.toHaveBeenCalled();
});

test("an unreachable store is an error and not a lapse, until it is back", async () => {
    shop.owned = [bought(LIFETIME)];
    Store.initConnection.mockRejectedValueOnce(new Error()).mockResolvedValueOnce(false);
    const { getEntitlement } = await launch();
    await expect(getEntitlement()).rejects.toMatchObject({ code: "unreachable" });
    expect(await getEntitlement()).toMatchObject({ premium: true });
});

test.each([
    ["ios", 1, [[true], [false]]],
    ["android", 0, []]
])("restore on %s reads what the account owns", async (system, signIns, sheets) => {
    runOn(system);
    const { restore } = await launch();
    shop.owned = [bought(YEARLY, { expirationDateIOS: NOW + DAY }), bought(LIFETIME)];
    expect(await restore({ onSheet })).toMatchObject({
        source: "lifetime",
        expiresAt: null
    });
    expect(Store.restorePurchases).toHaveBeenCalledTimes(signIns);
    expect(onSheet.mock.calls).toEqual(sheets);
});

test.each([
    { purchaseState: "pending" },
    { revocationDateIOS: NOW - DAY },
    { isSuspendedAndroid: true },
    { productId: "something.else" }
])("a purchase with %j unlocks nothing", async (fields) => {
    shop.owned = [bought(YEARLY, fields)];
    expect(await (await launch()).getEntitlement()).toMatchObject({ premium: false });
});

test("Apple's grace period extends the expiry", async () => {
    const renewalInfoIOS = { gracePeriodExpirationDate: NOW + 6 * DAY };
    shop.owned = [bought(YEARLY, { expirationDateIOS: NOW - 10 * DAY, renewalInfoIOS })];
    expect((await (await launch()).getEntitlement()).expiresAt).toBe(
        toIso(NOW + 6 * DAY)
    );
});

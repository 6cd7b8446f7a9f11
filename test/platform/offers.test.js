import { isEligibleForIntroOfferIOS, requestPurchase } from "expo-iap";

import { createBilling } from "../../platform/billing/billing";
import {
    LIFETIME,
    YEARLY,
    bought,
    googleOffer,
    googleYearly,
    resetStore,
    shop
} from "./support/store";
import { resetSystem, runOn } from "./support/system";

jest.mock("expo-iap", () => require("./support/store").library);

const SUBSCRIPTION = {
    id: YEARLY,
    source: "subscription",
    period: { unit: "year", count: 1 }
};

beforeEach(() => {
    resetSystem();
    resetStore();
});

test("products come with the App Store's prices and trial", async () => {
    expect(await createBilling().getProducts()).toEqual([
        { ...SUBSCRIPTION, priceText: "£19.99", trial: { unit: "week", count: 1 } },
        {
            id: LIFETIME,
            source: "lifetime",
            priceText: "£49.99",
            period: null,
            trial: null
        }
    ]);
});

test("no trial is promised to someone who has had it, or may have", async () => {
    const { getProducts } = createBilling();
    isEligibleForIntroOfferIOS
        .mockResolvedValueOnce(false)
        .mockRejectedValueOnce(new Error());
    expect((await getProducts())[0].trial).toBeNull();
    expect((await getProducts())[0].trial).toBeNull();
});

test.each([
    ["a free week", googleOffer("free", "P1W"), "free", { unit: "week", count: 1 }],
    ["mixed units", googleOffer("free", "P4W2D"), "free", { unit: "day", count: 30 }],
    ["only a discount", googleOffer("cheap", "P1M", "990000"), "base", null]
])(
    "Google Play sells on the terms shown, given %s",
    async (_, offer, offerToken, trial) => {
        runOn("android");
        shop.listings = [googleYearly(offer, googleOffer("base"))];
        const billing = createBilling();
        expect(await billing.getProducts()).toEqual([
            { ...SUBSCRIPTION, priceText: "19,99 €", trial }
        ]);

        requestPurchase.mockResolvedValueOnce([bought(YEARLY)]);
        expect(await billing.purchase(YEARLY)).toMatchObject({
            premium: true,
            expiresAt: null
        });
        expect(requestPurchase).toHaveBeenCalledWith({
            type: "subs",
            request: {
                apple: { sku: YEARLY },
                google: {
                    skus: [YEARLY],
                    subscriptionOffers: [{ sku: YEARLY, offerToken }]
                }
            }
        });
    }
);

test("a store that lists nothing is unreachable", async () => {
    shop.listings = [];
    await expect(createBilling().getProducts()).rejects.toMatchObject({
        code: "unreachable"
    });
});

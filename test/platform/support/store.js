// Stands in for the native side of expo-iap, in the shapes that its types give.
import { createEvent } from "./system";

export const YEARLY = "app.eastsill.premium.yearly";
export const LIFETIME = "app.eastsill.premium.lifetime";

export const updates = createEvent();
export const errors = createEvent();
export const shop = {};

const phase = (billingPeriod, formattedPrice, priceAmountMicros) => ({
    billingPeriod,
    formattedPrice,
    priceAmountMicros,
    billingCycleCount: 1
});

export const googleOffer = (offerTokenAndroid, period, micros = "0") => ({
    offerTokenAndroid,
    pricingPhasesAndroid: {
        pricingPhaseList: [
            ...(period ? [phase(period, "Intro", micros)] : []),
            phase("P1Y", "19,99 €", "19990000")
        ]
    }
});

export const googleYearly = (...subscriptionOffers) => ({
    id: YEARLY,
    type: "subs",
    platform: "android",
    displayPrice: "Free",
    subscriptionOffers
});

const APPLE_YEARLY = {
    id: YEARLY,
    type: "subs",
    platform: "ios",
    displayPrice: "£19.99",
    subscriptionGroupIdIOS: "group",
    subscriptionPeriodUnitIOS: "year",
    subscriptionPeriodNumberIOS: "1",
    subscriptionOffers: [
        {
            type: "promotional",
            paymentMode: "free-trial",
            period: { unit: "month", value: 3 }
        },
        {
            type: "introductory",
            paymentMode: "free-trial",
            period: { unit: "week", value: 1 }
        }
    ]
};

export const bought = (productId, fields) => ({
    id: `order-${productId}`,
    productId,
    purchaseState: "purchased",
    ...fields
});

export const resetStore = () => {
    [updates, errors].forEach(({ listeners }) => listeners.clear());
    Object.assign(shop, {
        owned: [],
        unfinished: [],
        listings: [APPLE_YEARLY, { id: LIFETIME, type: "in-app", displayPrice: "£49.99" }]
    });
};

export const library = {
    ErrorCode: jest.requireActual("expo-iap").ErrorCode,
    purchaseUpdatedListener: updates.add,
    purchaseErrorListener: errors.add,
    initConnection: jest.fn(async () => true),
    fetchProducts: async ({ skus, type }) =>
        shop.listings.filter(
            (listing) => skus.includes(listing.id) && listing.type === type
        ),
    isEligibleForIntroOfferIOS: jest.fn(async (group) => group === "group"),
    getAvailablePurchases: jest.fn(async () => shop.owned),
    getPendingTransactionsIOS: async () => shop.unfinished,
    requestPurchase: jest.fn(async () => null),
    finishTransaction: jest.fn(async () => {}),
    restorePurchases: jest.fn(async () => {})
};

import { fetchProducts, isEligibleForIntroOfferIOS } from "expo-iap";
import moment from "moment";

const UNITS = { D: "day", W: "week", M: "month", Y: "year" };

/** Google writes periods in ISO 8601, and may mix units, as in "P4W2D". */
const periodOf = ({ billingPeriod }, cycles = 1) => {
    const [, count, unit] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
    return unit
        ? { unit: UNITS[unit], count: count * cycles }
        : { unit: "day", count: moment.duration(billingPeriod).asDays() * cycles };
};

const phasesOf = (offer) => offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
const isBasePlan = (offer) => phasesOf(offer).length === 1;
const isFreeTrial = (offer) =>
    phasesOf(offer).length === 2 && Number(phasesOf(offer)[0].priceAmountMicros) === 0;

/** Google lists only the offers that this user can have. */
const googleTerms = ({ id, subscriptionOffers: offers }) => {
    const offer = offers.find(isFreeTrial) ?? offers.find(isBasePlan);
    if (!offer) return null;
    const [paid, free] = [...phasesOf(offer)].reverse();
    return {
        priceText: paid.formattedPrice,
        period: periodOf(paid),
        trial: free ? periodOf(free, free.billingCycleCount || 1) : null,
        subscriptionOffers: [{ sku: id, offerToken: offer.offerTokenAndroid }]
    };
};

/** Apple lists the trial for everyone, even those who have had it. */
const appleTerms = async (listing) => {
    const free = listing.subscriptionOffers?.find(
        ({ type, paymentMode }) => type === "introductory" && paymentMode === "free-trial"
    );
    const isEligible =
        free?.period &&
        (await isEligibleForIntroOfferIOS(listing.subscriptionGroupIdIOS).catch(
            () => false
        ));
    return {
        priceText: listing.displayPrice,
        period: {
            unit: listing.subscriptionPeriodUnitIOS,
            count: Number(listing.subscriptionPeriodNumberIOS)
        },
        trial: isEligible
            ? {
                  unit: free.period.unit,
                  count: free.period.value * (free.periodCount || 1)
              }
            : null
    };
};

const termsOf = (listing) => {
    if (listing.type !== "subs") {
        return { priceText: listing.displayPrice, period: null, trial: null };
    }
    return listing.platform === "ios" ? appleTerms(listing) : googleTerms(listing);
};

/**
 * A product on this user's terms, with the `order` that buys it on just those terms. Null
 * if the store does not offer it.
 */
export const fetchOffer = async ({ id, source, type }) => {
    const [listing] = await fetchProducts({ skus: [id], type });
    const terms = listing && (await termsOf(listing));
    if (!terms) return null;
    const { subscriptionOffers, ...shown } = terms;
    const request = { apple: { sku: id }, google: { skus: [id], subscriptionOffers } };
    return { product: { id, source, ...shown }, order: { type, request } };
};

/** A product's name, price, terms and button, from the store's own figures. */
export const wordProduct = (t, { source, priceText: price, period, trial }) => {
    const name = t(`paywall.sources.${source}`);
    if (!period) {
        return {
            name,
            offer: t("paywall.once", { price }),
            terms: t("paywall.terms.lifetime", { price }),
            action: t("paywall.buy")
        };
    }

    const rate = t(`paywall.rates.${period.unit}`, { price, count: period.count });
    if (!trial) {
        const terms = t("paywall.terms.subscription", { rate });
        return { name, offer: rate, terms, action: t("paywall.subscribe") };
    }

    const values = {
        rate,
        trial: t(`paywall.trials.${trial.unit}`, { count: trial.count })
    };
    return {
        name,
        offer: t("paywall.trialOffer", values),
        terms: t("paywall.terms.trial", values),
        action: t("paywall.startTrial")
    };
};

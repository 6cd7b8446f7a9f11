import { loadProducts, purchase, restorePurchase } from "@/state/actions/billingActions";
import { selectIsPremium } from "@/state/selectors/premiumSelectors";
import { wordProduct } from "@/utils/premium/productWords";
import { SECOND } from "@/utils/time/units";

import { LIFETIME, SUBSCRIPTION } from "../../services/billing";
import { startTestApp } from "../../support/testApp";

const startBuying = async (storeBehaviour) => {
    const app = await startTestApp();
    await app.setPhone({ storeBehaviour });
    app.store.dispatch(purchase(SUBSCRIPTION.id));
    await app.settle();
    return app;
};

const outcomeOf = (app) => ({
    premium: selectIsPremium(app.state()),
    busy: app.state().billing.busy,
    toast: app.state().toast?.key
});

const UNLOCKED = { premium: true, busy: null, toast: "paywall.active" };
const WAITING = { premium: false, busy: "purchase" };

test("a purchase unlocks, and stays unlocked offline after a restart", async () => {
    const app = await startBuying("succeeds");
    expect(outcomeOf(app)).toEqual(UNLOCKED);
    await app.setPhone({ storeBehaviour: "unreachable" });
    await app.reopen();
    expect(outcomeOf(app).premium).toBe(true);
});

test.each([
    ["failed", "paywall.failed.purchase"],
    ["unreachable", "paywall.noAnswer"],
    ["cancelled", undefined]
])("a %s purchase changes nothing", async (behaviour, toast) => {
    const app = await startBuying(behaviour);
    expect(outcomeOf(app)).toEqual({ premium: false, busy: null, toast });
    expect(app.stored("entitlement")).toBeNull();
});

test("a pending purchase says so, and unlocks only once it goes through", async () => {
    const app = await startBuying("pending");
    expect([outcomeOf(app).premium, app.state().billing.pending]).toEqual([false, true]);
    app.services.billing.complete(SUBSCRIPTION.id);
    expect([outcomeOf(app).premium, app.state().billing.pending]).toEqual([true, false]);
});

test("a slow purchase is busy until it answers, and a second tap buys nothing", async () => {
    const app = await startBuying("slow");
    await app.dispatch(purchase(LIFETIME.id));
    expect(outcomeOf(app)).toEqual(WAITING);
    await app.advance(5 * SECOND);
    expect(outcomeOf(app)).toEqual(UNLOCKED);
    expect(app.state().entitlement.productId).toBe(SUBSCRIPTION.id);
});

test("a late purchase fails at 15 s, and still unlocks when it arrives", async () => {
    const app = await startBuying("late");
    await app.advance(15 * SECOND - 1);
    expect(outcomeOf(app)).toEqual(WAITING);
    await app.advance(1);
    expect(outcomeOf(app)).toEqual({
        premium: false,
        busy: null,
        toast: "paywall.noAnswer"
    });
    await app.advance(5 * SECOND);
    expect(outcomeOf(app)).toEqual(UNLOCKED);
});

test("time on the payment sheet is no timeout", async () => {
    const app = await startBuying("lingers");
    await app.advance(59 * SECOND);
    expect(outcomeOf(app)).toEqual(WAITING);
    await app.advance(SECOND);
    expect(outcomeOf(app)).toEqual(UNLOCKED);
});

test("restoring with nothing bought says so", async () => {
    const app = await startTestApp();
    await app.dispatch(restorePurchase());
    expect(outcomeOf(app)).toEqual({
        premium: false,
        busy: null,
        toast: "paywall.nothingToRestore"
    });
});

test("prices that do not come in time can be asked for again", async () => {
    const app = await startTestApp({ storeBehaviour: "late" });
    app.store.dispatch(loadProducts());
    await app.advance(15 * SECOND);
    expect(app.state().billing).toMatchObject({ products: null, productsFailed: true });

    await app.setPhone({ storeBehaviour: "succeeds" });
    await app.dispatch(loadProducts());
    expect(app.state().billing.products).toEqual([SUBSCRIPTION, LIFETIME]);
});

test("no trial is promised to someone who cannot have it", async () => {
    const { t } = (await startTestApp()).services.i18n;
    const product = { ...SUBSCRIPTION, period: { unit: "month", count: 3 }, trial: null };
    expect(wordProduct(t, product)).toMatchObject({
        offer: "£19.99 every 3 months",
        action: "Subscribe"
    });
});

import { BillingError } from "@/services/billing";
import { restorePurchase } from "@/state/actions/billingActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import {
    selectCanUse,
    selectIsPremium,
    selectVisibleNights
} from "@/state/selectors/premiumSelectors";
import { PREMIUM_FEATURES, freeNights, isPremium } from "@/utils/premium/access";

import { timesOf } from "../../support/alarms";
import { sleepOn, sleepsFrom } from "../../support/sleeps";
import { startTestApp } from "../../support/testApp";

const subscribed = {
    premium: true,
    source: "subscription",
    checkedAt: "2027-01-01T12:00:00.000Z",
    expiresAt: "2027-01-05T12:00:00.000Z"
};

test.each([
    ["its expiry", subscribed, "2027-01-12T12:00Z"],
    [
        "the last check, with no expiry",
        { ...subscribed, expiresAt: null },
        "2027-01-08T12:00Z"
    ]
])("a cached subscription holds for 7 days past %s", (_, entitlement, line) => {
    expect(isPremium(entitlement, Date.parse(line))).toBe(true);
    expect(isPremium(entitlement, Date.parse(line) + 1)).toBe(false);
});

test("a lifetime unlock never lapses offline, and does once the store says it is gone", async () => {
    const app = await startTestApp({ premium: true, storeBehaviour: "unreachable" });
    app.kill();
    await app.advanceTo("2037-01-01T00:00Z");
    await app.reopen();
    expect(selectIsPremium(app.state())).toBe(true);

    await app.setPhone({ storeBehaviour: "succeeds", purchase: null });
    await app.background();
    await app.foreground();
    expect(selectIsPremium(app.state())).toBe(false);
});

test("an offline store that answers with nothing owned is not believed", async () => {
    const app = await startTestApp({ premium: true });
    app.services.billing.fail("getProducts", { error: new BillingError("unreachable") });
    await app.setPhone({ purchase: null });
    await app.reopen();
    await app.dispatch(restorePurchase());
    expect(selectIsPremium(app.state())).toBe(true);
    expect(app.state().toast.key).toBe("paywall.noAnswer");
});

test("naps and false starts push out none of the three free nights", () => {
    const nights = sleepsFrom("2027-01-03", 5, "23:00-07:00").reverse();
    const others = [
        ...["22:10-22:11", "22:05-22:06", "22:00-22:01"].map((times) =>
            sleepOn("2027-01-07", times, { state: "aborted" })
        ),
        sleepOn("2027-01-07", "14:00-14:20", { kind: "nap" })
    ];
    expect(freeNights([...others, ...nights])).toEqual([
        ...others,
        ...nights.slice(0, 3)
    ]);
    expect(freeNights(others)).toHaveLength(3);
});

test("when Premium lapses every alarm still rings and every night is kept", async () => {
    const app = await startTestApp({
        now: Date.parse("2027-01-12T11:58Z"),
        storeBehaviour: "unreachable",
        alarms: [6, 7, 8].map((hour) => ({ hour })),
        stored: {
            entitlement: subscribed,
            "nights/2027-01": sleepsFrom("2027-01-03", 5, "23:00-07:00").reverse()
        }
    });
    const allowed = () =>
        PREMIUM_FEATURES.filter((name) => selectCanUse(app.state(), name));
    expect(allowed()).toEqual(PREMIUM_FEATURES);

    await app.advanceTo("2027-01-12T12:02Z");
    expect(allowed()).toEqual([]);
    await app.reopen();
    expect(timesOf(app.pending())).toHaveLength(3);
    expect(selectNights(app.state())).toHaveLength(5);
    expect(selectVisibleNights(app.state())).toHaveLength(3);
});

test("a free user may add a first classic alarm", async () => {
    expect(selectCanUse((await startTestApp()).state(), "alarms")).toBe(true);
});

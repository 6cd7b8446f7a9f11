import { screen } from "@testing-library/react-native";

import PremiumCard from "@/components/Profile/PremiumCard";

import { renderScreen } from "../support/renderScreen";

test.each([
    ["2027-01-20T12:00:00Z", 1],
    ["2027-01-09T12:00:00Z", 0]
])("a period that ends at %s is announced %i time(s)", async (expiresAt, count) => {
    await renderScreen(<PremiumCard />, {
        storeBehaviour: "unreachable",
        stored: { entitlement: { premium: true, source: "subscription", expiresAt } }
    });
    expect(screen.getByText("Your subscription is active.")).toBeTruthy();
    expect(screen.queryAllByText(/current period ends/)).toHaveLength(count);
});

test.each([
    ["subscription", 1],
    ["lifetime", 0]
])("a %s has %i link(s) to the store's subscriptions", async (source, count) => {
    await renderScreen(<PremiumCard />, {
        storeBehaviour: "unreachable",
        stored: {
            entitlement: { premium: true, source, checkedAt: "2027-01-11T12:00:00Z" }
        }
    });
    expect(screen.queryByText("Get Premium")).toBeNull();
    expect(screen.queryAllByText("Manage in the store")).toHaveLength(count);
});

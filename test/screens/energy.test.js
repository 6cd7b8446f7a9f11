import { fireEvent, screen } from "@testing-library/react-native";

import EnergyScreen from "@/components/Energy/EnergyScreen";
import ChronotypeCard from "@/components/Profile/ChronotypeCard";
import { commitData, loadHistory } from "@/state/actions/nightActions";
import { monthKey } from "@/state/storage/keys";

import { renderScreen } from "../support/renderScreen";
import { IN_SVALBARD, NOWHERE, sleepsFrom } from "../support/sleeps";

const show = async (element, nights) => {
    const app = await renderScreen(element, { premium: true });
    await app.dispatch(loadHistory());
    await app.dispatch(
        commitData({ records: nights.map((night) => ({ night, epochs: null })) })
    );
};

describe("Energy", () => {
    test("shows last night at once, and the trends once every night is read", async () => {
        const nights = sleepsFrom("2027-01-05", 7, "23:00-07:00").reverse();
        const app = await renderScreen(<EnergyScreen />, {
            premium: true,
            stored: { [monthKey("2027-01")]: nights }
        });
        expect(screen.getByTestId("recovery")).toBeOnTheScreen();
        expect(screen.queryByTestId("sleep-debt")).toBeNull();

        await app.dispatch(loadHistory());
        expect(screen.getByTestId("sleep-debt")).toBeOnTheScreen();
    });

    test("labels the stand-in for a polar night", async () => {
        await show(
            <EnergyScreen />,
            sleepsFrom("2027-01-05", 7, "23:00-07:00", IN_SVALBARD)
        );
        expect(screen.getByText(/^Around solar midnight/)).toBeOnTheScreen();
        expect(
            screen.getByText("You slept at the same hours every day.")
        ).toBeOnTheScreen();
    });

    test("draws no sun for a night that kept its solar night but not its place", async () => {
        const nights = sleepsFrom("2027-01-09", 3, "23:00-07:00");
        await show(
            <EnergyScreen />,
            nights.map((night) => ({ ...night, ...NOWHERE }))
        );
        expect(screen.getByText(/^Solar night/)).toBeOnTheScreen();
        expect(screen.queryByText("Height of the sun")).toBeNull();
    });

    test("does not pass an old history off as recent", async () => {
        await show(<EnergyScreen />, sleepsFrom("2025-06-01", 7, "01:00-07:00"));
        expect(screen.getByText("7 Jun 2025")).toBeOnTheScreen();
        expect(screen.getByText(/^No night was tracked in these days/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Chart of 0 nights/)).toBeOnTheScreen();
        fireEvent.press(screen.getByRole("button", { name: "Earlier year" }));
        expect(screen.getByLabelText(/^Chart of 7 nights/)).toBeOnTheScreen();
    });
});

describe("the chronotype card", () => {
    test("shows progress before five nights", async () => {
        await show(<ChronotypeCard />, sleepsFrom("2027-01-05", 4, "01:00-09:00"));
        expect(
            screen.getByRole("progressbar", { name: "Nights so far: 4 of 5" })
        ).toBeOnTheScreen();
        expect(screen.queryByText("Confidence")).toBeNull();
    });

    test("gives the type, the midpoint and the confidence", async () => {
        await show(<ChronotypeCard />, sleepsFrom("2027-01-05", 7, "01:00-09:00"));
        ["Owl", "05:00", "50%"].forEach((text) =>
            expect(screen.getByText(text)).toBeOnTheScreen()
        );
    });
});

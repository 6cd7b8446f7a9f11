import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { Modal, Platform, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { oldRingOpened } from "@/state/actions/ringActions";

import { addSampleNights } from "../support/addSampleNights";
import { daily, ringing, tuesday } from "../support/alarms";
import { nativeFaults } from "../support/nativeFaults";
import { renderApp } from "../support/renderApp";
import { LONDON } from "../support/seed";

const TABS = {
    Sleep: "sleep-trend",
    Energy: "year-in-light",
    Profile: "premium-card",
    Alarm: "sunrise-card"
};
const PAGES = [
    "/alarm/sunrise",
    "/alarm/alarm-1",
    "/sleep/edit",
    "/snoring",
    "/place",
    "/data",
    "/paywall",
    "/about/privacy",
    "/onboarding"
];

let app;

const open = async (platform) => {
    jest.replaceProperty(Platform, "OS", platform);
    app = await renderApp({
        platform,
        now: tuesday("06:00"),
        settings: { ...LONDON, onboarded: true },
        alarms: [daily(7)],
        premium: true
    });
};

const press = (role, name) => {
    fireEvent.press(screen.getByRole(role, { name }));
    return app.settle();
};

const expectNoFaults = () => {
    expect(screen.queryByTestId("failure")).toBeNull();
    expect(nativeFaults(screen.toJSON())).toEqual([]);
};

describe.each(["ios", "android"])("the whole app on %s", (platform) => {
    beforeEach(() => open(platform));

    test("draws every tab and page", async () => {
        const records = await addSampleNights(app, { count: 30 });

        for (const [name, content] of Object.entries(TABS)) {
            await press("tab", new RegExp(`${name}$`));
            expect(screen.getByTestId(content)).toBeVisible();
            expectNoFaults();
        }
        for (const path of [...PAGES, `/sleep/${records[0].night.id}`]) {
            act(() => router.push(path));
            await app.settle();
            expect(screen).toHavePathname(path);
            expectNoFaults();
            act(() => router.back());
        }
    });

    test("goes from Go to bed, through the ring, to the night's page", async () => {
        await press("button", /Go to bed$/);
        expect(screen).toHavePathname("/night");
        expectNoFaults();
        const { id } = app.state().session;

        await app.advanceTo(tuesday("07:00"));
        expectNoFaults();
        await press("button", "Stop");
        expect(screen).toHavePathname(`/sleep/${id}`);
        expectNoFaults();
    });
});

test("the check for native faults finds each kind", () => {
    render(
        <View aria-valuenow={0.5}>
            loose
            <Svg>
                <Path d="M0 NaN" />
            </Svg>
        </View>
    );
    expect(nativeFaults(screen.toJSON())).toHaveLength(3);
});

test("an old notification leads back to the Alarm tab", async () => {
    await open("ios");
    const [
        {
            payload: { occurrence }
        }
    ] = app.pending();
    act(() => router.push("/data"));
    await app.dispatch(oldRingOpened({ occurrence, at: app.now() }));
    expect(screen).toHavePathname("/");
});

describe("an alarm that rings over a sheet", () => {
    const ringOverSheet = async (platform) => {
        await open(platform);
        fireEvent.press(screen.getByTestId("tonights-bedtime"));
        expect(screen.UNSAFE_queryByType(Modal)).not.toBeNull();
        await app.advanceTo(tuesday("07:00"));
    };

    test("is stopped inside it on iOS", async () => {
        await ringOverSheet("ios");
        // A phone lifts a modal out of the hidden pages; this tree does not.
        const modal = within(screen.UNSAFE_getByType(Modal));
        fireEvent.press(modal.getByText("Stop", { includeHiddenElements: true }));
        await app.settle();
        expect(ringing(app)).toBeNull();
    });

    test("closes it on Android", async () => {
        await ringOverSheet("android");
        expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
        await press("button", "Stop");
        expect(ringing(app)).toBeNull();
    });
});

import {
    chooseCity,
    chooseCoordinates,
    keepPlace,
    locateMe
} from "@/state/actions/placeActions";
import { selectHasTravelled } from "@/state/selectors/placeSelectors";
import { searchCities } from "@/utils/place/searchCities";

import { LONDON } from "../../support/seed";
import { startTestApp } from "../../support/testApp";

const BY_GPS = { ...LONDON, locationSource: "gps" };
const IN_NEW_YORK = {
    zone: "America/New_York",
    position: { lat: 40.7128, lon: -74.006 }
};
const [BOSTON] = searchCities("Boston", "en", 1);

const fly = async (app, phone) => {
    await app.background();
    await app.setPhone(phone);
    await app.foreground();
};

test("a GPS place follows a change of zone, rounded before it is stored", async () => {
    const app = await startTestApp({ settings: BY_GPS });
    await fly(app, IN_NEW_YORK);
    expect(app.stored("settings")).toMatchObject({
        lat: 40.71,
        lon: -74.01,
        placeName: "New York City",
        placeZone: "America/New_York",
        homeZone: "America/New_York"
    });
});

test("a GPS place follows a journey made while the app was closed", async () => {
    const app = await startTestApp({ settings: BY_GPS, ...IN_NEW_YORK });
    expect(app.state().settings.placeName).toBe("New York City");
});

test.each([
    ["the place is manual", LONDON, {}],
    [
        "location is not yet allowed",
        BY_GPS,
        { permissions: { location: "undetermined" } }
    ],
    ["no fix comes", BY_GPS, { position: null }],
    [
        "the fix is from before the flight",
        BY_GPS,
        { position: { lat: 51.47, lon: -0.45 } }
    ]
])("the user is asked when %s", async (_, settings, phone) => {
    const app = await startTestApp({ settings, ...IN_NEW_YORK, ...phone });
    expect(selectHasTravelled(app.state())).toBe(true);
    expect(app.state().settings).toMatchObject(LONDON);
});

test("a failed fix is tried again at the next foreground", async () => {
    const app = await startTestApp({ settings: BY_GPS });
    const mend = app.services.locator.fail("locate");
    await fly(app, IN_NEW_YORK);
    expect(selectHasTravelled(app.state())).toBe(true);
    mend();
    await fly(app, {});
    expect(selectHasTravelled(app.state())).toBe(false);
});

test.each([
    ["after a flight", (app) => fly(app, IN_NEW_YORK)],
    ["that the user asked for", (app) => void app.store.dispatch(locateMe())]
])("a slow fix %s does not replace a city chosen meanwhile", async (_, start) => {
    const app = await startTestApp({ settings: BY_GPS });
    const release = app.services.locator.hold("locate");
    await start(app);
    await app.dispatch(chooseCity(BOSTON));
    release();
    await app.settle();
    expect(app.state().settings).toMatchObject({
        placeName: "Boston",
        locationSource: "manual"
    });
});

test("keeping the place is an answer, and coming home needs none", async () => {
    const app = await startTestApp({ settings: LONDON, ...IN_NEW_YORK });
    await app.dispatch(keepPlace());
    expect(selectHasTravelled(app.state())).toBe(false);
    await fly(app, { zone: "Europe/London" });
    expect(app.state().settings).toMatchObject(LONDON);
});

test.each([
    ["denied", { permissions: { location: "refusing" } }],
    ["noFix", { position: null }]
])("locating reports %s and leaves the place", async (outcome, phone) => {
    const app = await startTestApp({ settings: LONDON, ...phone });
    expect(await app.dispatch(locateMe())).toBe(outcome);
    expect(app.state().settings).toMatchObject(LONDON);
});

test("declined limits are offered again only after a long move", async () => {
    const app = await startTestApp({ settings: { ...LONDON, limitsDeclined: true } });
    await app.dispatch(chooseCoordinates({ lat: 51.6, lon: -0.2 }));
    expect(app.state().settings.limitsDeclined).toBe(true);
    await app.dispatch(chooseCoordinates({ lat: 69.65, lon: 18.96 }));
    expect(app.state().settings).toMatchObject({
        limitsDeclined: false,
        placeName: "Tromsø",
        placeZone: "Europe/Oslo"
    });
});

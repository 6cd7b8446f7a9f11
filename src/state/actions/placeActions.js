import { roundPlace } from "@/utils/place/coordinates";
import { distanceKm } from "@/utils/place/distance";
import { nameNear, zoneAt } from "@/utils/place/nearbyCities";

import { selectNow, selectPermission, selectZone } from "../selectors/deviceSelectors";
import { selectHasTravelled } from "../selectors/placeSelectors";
import { selectPlace, selectSettings } from "../selectors/settingsSelectors";
import { requestPermission } from "./deviceActions";
import { settingsChanged } from "./settingsActions";

// A fix is shown as "Near London", but typed coordinates as plain "London".
const NEAR_KM = 150;
const WITHIN_KM = 25;

/** Every way of choosing a place also answers the travel question. */
const setPlace = (place, details) => (dispatch, getState) => {
    const last = selectPlace(getState());
    const sameSun = last !== null && distanceKm(last, place) <= NEAR_KM;
    dispatch(
        settingsChanged({
            ...roundPlace(place),
            ...details,
            homeZone: selectZone(getState()),
            limitsDeclined: sameSun && selectSettings(getState()).limitsDeclined
        })
    );
};

const zoneOf = (place, state) => zoneAt(place, selectZone(state), selectNow(state));

const setPosition = (place, locationSource, reachKm) => (dispatch, getState) =>
    dispatch(
        setPlace(place, {
            locationSource,
            placeName: nameNear(place, reachKm),
            placeZone: zoneOf(place, getState())
        })
    );

const setFix = (fix) => setPosition(fix, "gps", NEAR_KM);

const findFix = (locator) => locator.locate().catch(() => null);

export const chooseCity = (city) =>
    setPlace(city, {
        locationSource: "manual",
        placeName: city.name,
        placeZone: city.zone
    });

export const chooseCoordinates = (place) => setPosition(place, "manual", WITHIN_KM);

/**
 * Asks for the permission and takes a fix. Resolves to "found", "denied" or "noFix", or to
 * "overtaken" when another place was chosen while it waited.
 */
export const locateMe =
    () =>
    async (dispatch, getState, { locator }) => {
        const before = selectPlace(getState());
        if ((await dispatch(requestPermission("location"))) !== "granted")
            return "denied";
        const fix = await findFix(locator);
        if (selectPlace(getState()) !== before) return "overtaken";
        if (!fix) return "noFix";
        dispatch(setFix(fix));
        return "found";
    };

/** Follows the place's real sunrise from the zone that the device is in now. */
export const keepPlace = () => (dispatch, getState) =>
    dispatch(settingsChanged({ homeZone: selectZone(getState()) }));

/** Settles a change of zone where that takes no question. */
export const followTravel =
    () =>
    async (dispatch, getState, { locator }) => {
        if (!selectHasTravelled(getState())) return;
        const { locationSource, placeZone } = selectSettings(getState());
        const zone = selectZone(getState());
        if (placeZone === zone) return dispatch(keepPlace());
        if (locationSource !== "gps") return;
        if (selectPermission(getState(), "location") !== "granted") return;

        const fix = await findFix(locator);
        if (!fix || !selectHasTravelled(getState())) return;
        // Just after landing, a phone can still give the place that it took off from.
        if (zoneOf(fix, getState()) === selectZone(getState())) dispatch(setFix(fix));
    };

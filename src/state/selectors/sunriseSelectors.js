import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { sunriseWake } from "@/utils/alarms/sunriseWake";
import { timelineOf } from "@/utils/alarms/timeline";
import { awkwardWake, nextWake } from "@/utils/sun/wakeOutlook";
import { localMinute } from "@/utils/time/zone";

import { selectUpcoming } from "./alarmSelectors";
import { selectNow, selectToday, selectZone } from "./deviceSelectors";
import { selectPlace, selectSettings } from "./settingsSelectors";

const LATEST_ONLY = { memoize: lruMemoize };

/** The `sunriseWake` that rings next, or that would if the alarm were on. Needs a place. */
export const selectSunriseWake = createSelector(
    [selectSettings, selectUpcoming, selectNow, selectZone],
    (settings, upcoming, now, zone) => {
        const turn = upcoming
            .flatMap(({ turns }) => turns)
            .find(({ source }) => source === "sunrise");
        return turn
            ? sunriseWake(settings, turn.day, zone)
            : nextWake(settings, now, zone);
    },
    LATEST_ONLY
);

/** When the alarm would next ring with `changes` saved: past a pause, a skip or today's ring. */
export const selectDraftRingAt = createSelector(
    [
        selectSettings,
        (_, changes) => changes,
        ({ ring }) => ring.closed,
        selectNow,
        selectZone
    ],
    (saved, changes, closed, now, zone) => {
        const settings = { ...saved, ...changes, sunriseEnabled: true };
        const basis = { at: now, setup: { settings, alarms: [], zone } };
        const [next] = timelineOf({ basis, closed, timers: [] }).upcoming;
        return (next ?? nextWake(settings, now, zone)).at;
    },
    LATEST_ONLY
);

/** The `awkwardWake` to warn of, unless the user would rather follow the sun. */
export const selectLimitsOffer = createSelector(
    [selectSettings, selectPlace, selectToday, selectZone],
    (settings, place, today, zone) =>
        place && settings.sunriseEnabled && !settings.limitsDeclined
            ? awkwardWake(settings, today, zone)
            : null,
    LATEST_ONLY
);

/**
 * Today's and tomorrow's sunrise, on the device's clock and on the place's own. One that is
 * `borrowed` stands in for a day that has none.
 */
export const selectSunrises = createSelector(
    [selectSettings, selectToday, selectZone],
    (settings, today, zone) => {
        const sunriseOn = (day) => {
            const { sunrise, noSunrise } = sunriseWake(settings, day, zone);
            return {
                minute: localMinute(sunrise, zone),
                minuteThere: localMinute(sunrise, settings.placeZone ?? zone),
                borrowed: noSunrise
            };
        };
        return { today: sunriseOn(today), tomorrow: sunriseOn(today + 1) };
    },
    LATEST_ONLY
);

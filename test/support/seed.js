import * as v from "valibot";

import { Alarm } from "@/utils/model/alarm";
import { Settings } from "@/utils/model/settings";
import { toIso } from "@/utils/time/units";

import { LIFETIME, entitlementFor } from "../services/billing";

/** Settings for someone who lives in London. */
export const LONDON = {
    lat: 51.51,
    lon: -0.13,
    placeName: "London",
    placeZone: "Europe/London",
    homeZone: "Europe/London"
};

/** The phone's side of Premium. */
export const purchaseFor = (premium) => ({
    purchase: premium ? LIFETIME.id : null,
    purchaseKnown: premium
});

/** What an earlier run would have left in storage, as `[key, text]` pairs. */
export const storedPairs = ({ settings, alarms, premium, stored }, now) =>
    Object.entries({
        settings: settings && v.parse(Settings, settings),
        alarms: alarms?.map((fields, index) =>
            v.parse(Alarm, { id: `alarm-${index + 1}`, createdAt: toIso(now), ...fields })
        ),
        entitlement: premium ? entitlementFor(LIFETIME.id, now) : undefined,
        ...stored
    })
        .filter(([, value]) => value !== undefined)
        .map(([key, value]) => [key, JSON.stringify(value)]);

import { LONG_PLACE, sleeper } from "./people";
import { scene } from "./scene";
import { fill, press } from "./steps";

const PLACE = { path: "/place" };
const coordinates = press("place.ways.coordinates");

export const place = {
    empty: scene("place.search.suggested", PLACE),
    found: scene(
        "place.sources.gps",
        sleeper(LONG_PLACE, PLACE),
        fill("place.search.label", "Santa")
    ),
    "not-found": scene("place.search.none", PLACE, fill("place.search.label", "Qqqq")),
    "no-fix": scene(
        "place.gps.noFix",
        { ...PLACE, position: null },
        press("place.gps.use")
    ),
    coordinates: scene("place.coordinates.use", PLACE, coordinates),
    "coordinates-wrong": scene(
        "place.coordinates.errors.latRange",
        PLACE,
        coordinates,
        fill("place.coordinates.labels.lat", "151.2"),
        fill("place.coordinates.labels.lon", "13 O"),
        press("place.coordinates.use")
    )
};

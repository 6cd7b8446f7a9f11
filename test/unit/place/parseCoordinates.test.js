import fc from "fast-check";

import { parseCoordinates } from "@/utils/place/parseCoordinates";

const LONDON = { place: { lat: 51.51, lon: -0.13 } };

test.each([
    ["51.51", "-0.13"],
    ["51,51", "−0,13"],
    [" +51.5074 ", "–0.1278"],
    ["51.51 N", "0.13 W"],
    ["n51.51", "w 0.13"],
    ["51.51°", "-.13º"],
    ["51°30′26″N", "0° 7' 39\" W"],
    ["51° 30.44’ N", "0°7’39”W"],
    ["５１．５１", "－０．１３"]
])("reads %s and %s", (lat, lon) => {
    expect(parseCoordinates({ lat, lon })).toEqual(LONDON);
});

test.each([
    "51.5074, -0.1278",
    "51.5074,-0.1278",
    "51.51 -0.13",
    "51.51\t-0.13\n",
    "(51.51, -0.13)",
    "51,51 -0,13",
    "51,51, -0,13",
    "51,51,-0,13",
    "51,51; −0,13",
    "51.5074° N, 0.1278° W",
    "\u200e51,50740° N, 0,12780° W",
    "N 51.51 W 0.13",
    "0.13 W 51.51 N",
    "51°30'26.6\"N 0°07'40.1\"W"
])("reads the pair %j from either field", (pair) => {
    expect(parseCoordinates({ lat: pair, lon: "" })).toEqual(LONDON);
    expect(parseCoordinates({ lat: "12", lon: pair })).toEqual(LONDON);
});

test.each([
    ["", " ", { lat: "empty", lon: "empty" }],
    ["51,51", "", { lon: "empty" }],
    ["London", "1e2", { lat: "notNumber", lon: "notNumber" }],
    ["51.5.1", "0x10", { lat: "notNumber", lon: "notNumber" }],
    ["90.01", "-181", { lat: "latRange", lon: "lonRange" }],
    ["139.69, 35.69", "", { lat: "latRange" }],
    ["0.13 W", "51.51 N", { lat: "latLetter", lon: "lonLetter" }],
    ["51.51", "-0.13 W", { lon: "signAndLetter" }],
    ["52,52 N", "13,41 O", { lon: "letterO" }],
    ["51°75'", "1.5°30'", { lat: "minutes", lon: "minutes" }],
    ["51,5,0", "1", { lat: "ambiguous" }],
    ["51, 51", "-0.13", { lat: "ambiguous" }],
    ["51 30", "0 7", { lat: "ambiguous", lon: "ambiguous" }],
    ["1".repeat(101), "0", { lat: "tooLong" }]
])("names what is wrong with %j and %j", (lat, lon, errors) => {
    expect(parseCoordinates({ lat, lon })).toEqual({ errors });
});

test("takes the poles, the date line and zero", () => {
    expect(parseCoordinates({ lat: "90 S", lon: "180" }).place).toEqual({
        lat: -90,
        lon: 180
    });
    expect(parseCoordinates({ lat: "0", lon: "-0.001" }).place).toEqual({
        lat: 0,
        lon: 0
    });
});

test("any text gives errors or a place on the globe, never both", () => {
    const text = fc.string({ unit: fc.constantFrom(..."0159.,- °'NSEW;") });
    fc.assert(
        fc.property(text, text, (lat, lon) => {
            const { place, errors } = parseCoordinates({ lat, lon });
            return errors
                ? !place
                : Math.abs(place.lat) <= 90 && Math.abs(place.lon) <= 180;
        }),
        { numRuns: 2000 }
    );
});

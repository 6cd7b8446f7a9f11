import full from "moment-timezone/data/packed/latest.json";

import { range } from "@/utils/numbers";
import { MINUTE } from "@/utils/time/units";
import { offsetAt } from "@/utils/time/zone";

import zones from "../../../assets/zones.json";

test("the bundled zones are those of the installed library; else run `npm run zones`", () => {
    expect(zones.version).toBe(full.version);
});

test("every zone and alias keeps its offsets after trimming", () => {
    let reference;
    jest.isolateModules(() => (reference = require("moment-timezone").tz));
    const instants = [1975, 2010, 2027, 2040, 2099].flatMap((year) =>
        range(0, 12).map((month) => Date.UTC(year, month, 15))
    );

    const wrong = reference
        .names()
        .filter((name) =>
            instants.some(
                (ms) =>
                    offsetAt(ms, name) !== -reference.zone(name).utcOffset(ms) * MINUTE
            )
        );
    expect(reference.names().length).toBeGreaterThan(500);
    expect(wrong).toEqual([]);
});

import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { run } from "../../../scripts/replay/rhythm";
import { IN_OSLO } from "../../support/sleeps";

const folder = mkdtempSync(join(tmpdir(), "eastsill-rhythm-"));
afterAll(() => rmSync(folder, { recursive: true }));

const replay = (...histories) => {
    const file = join(folder, "input.json");
    const now = "2026-12-15T12:00:00+01:00";
    writeFileSync(
        file,
        JSON.stringify(histories.map((nights) => ({ now, ...IN_OSLO, nights })))
    );
    return run([file]);
};

test("gives each history's alignments, trend and chronotype", () => {
    const nights = [14, 10, 11, 12, 13].map((date) => ({
        start: `2026-12-${date}T22:00:00+01:00`,
        end: `2026-12-${date + 1}T05:30:00+01:00`
    }));
    expect(replay(nights, [])).toEqual([
        {
            alignments: [100, 100, 100, 100, 100],
            meanBedtimeMin: 1320,
            meanDurationMin: 450,
            chronotype: expect.objectContaining({
                type: "lark",
                midpointMin: 105,
                nightsUsed: 5
            })
        },
        { alignments: [], meanBedtimeMin: null, meanDurationMin: null, chronotype: null }
    ]);
});

test("names a night that ends before it starts", () => {
    const backwards = { start: "2026-12-11T07:00:00Z", end: "2026-12-10T23:00:00Z" };
    expect(() => replay([backwards])).toThrow("0.nights.0: It ends before it starts");
});

import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { run } from "../../../scripts/replay/sun";

const folder = mkdtempSync(join(tmpdir(), "replay-"));
afterAll(() => rmSync(folder, { recursive: true }));

const saved = (name, text) => {
    writeFileSync(join(folder, name), text);
    return join(folder, name);
};
const londonOn = (date, fields) =>
    JSON.stringify([{ lat: 51.51, lon: -0.13, zone: "Europe/London", date, ...fields }]);
const sunrisesIn = (...files) => run(files).map(({ sunrise }) => sunrise.slice(0, 16));

test("every file is replayed, in order", () => {
    const files = ["2027-06-21", "2027-12-21"].map((date) =>
        saved(`${date}.json`, londonOn(date))
    );
    expect(sunrisesIn(...files)).toEqual(["2027-06-21T03:43", "2027-12-21T08:03"]);
});

test("a file saved with a byte order mark reads like any other", () => {
    const file = saved("marked.json", `\uFEFF${londonOn("2027-06-21")}\r\n`);
    expect(sunrisesIn(file)).toEqual(["2027-06-21T03:43"]);
});

test.each([
    ["[{", /bad\.json: .*JSON/],
    ["{}", /bad\.json: top level: /],
    [londonOn("2027-02-30"), /bad\.json: 0\.date: No such date/],
    [londonOn("2027-06-21", { lat: 91 }), /bad\.json: 0\.lat: /]
])("%s is refused under its file's name", (text, message) => {
    const good = saved("good.json", londonOn("2027-06-21"));
    expect(() => run([good, saved("bad.json", text)])).toThrow(message);
});

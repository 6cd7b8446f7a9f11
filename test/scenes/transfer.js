import { readFile } from "node:fs/promises";

import { toMs } from "@/utils/time/units";

import { DEFAULT_NOW } from "../services";
import { sleepAsAndroidExport } from "../support/exportFiles";
import { member, sleeper } from "./people";
import { scene } from "./scene";
import { chooseFile, fill, hold, press, pressId } from "./steps";

const path = "/data";
const choose = (read) => chooseFile("transfer.import.choose", read);
const nights = () =>
    sleepAsAndroidExport({ count: 12, now: toMs(DEFAULT_NOW), zone: "Europe/London" });
const BAD_ROW = '"1","Europe/London","02. 03. 2026 23:00","02. 03. 2026 23:00"\n';
const MEASURED = {
    start: "2027-01-10T23:00Z",
    end: "2027-01-11T07:00Z",
    origin: "imported",
    reportedAsleepMin: 430,
    sounds: { snoreSec: 600 }
};

export const transfer = {
    empty: scene("transfer.export.empty", { path }),
    full: scene("transfer.backup.make", member(12, path)),
    working: scene(
        "transfer.working.writing",
        member(1, path),
        hold("documents", "share"),
        press("transfer.backup.make")
    ),
    imported: scene(
        "transfer.result.more",
        member(0, path),
        choose(() => nights() + BAD_ROW.repeat(5))
    ),
    "nothing-new": scene(
        "transfer.result.nothingNew",
        member(0, path),
        choose(nights),
        press("common.actions.done"),
        choose(nights)
    ),
    refused: scene(
        "transfer.refusals.unknownFormat",
        { path },
        choose(() => "Milk,Eggs\n1,2\n")
    ),
    "figures-lost": scene(
        "sleep.editor.loss.body",
        member([MEASURED], "/sleep"),
        pressId("night-row"),
        press("sleep.editor.edit"),
        fill("sleep.editor.edges.end.time", "06:00"),
        press("common.actions.save")
    ),
    restore: scene(
        "transfer.restore.merges",
        sleeper({}, { path }),
        choose(() => readFile("test/fixtures/backup-1.json"))
    )
};

import Papa from "papaparse";

import { MINUTE, toIso, toMs } from "@/utils/time/units";
import { fixedZone, offsetAt } from "@/utils/time/zone";

import { readCount, readNumber } from "../cells";
import { splitLine } from "../csvRows";
import { readStamp, wallMs } from "../stamps";

// A row has up to eight times, and a history only a few offsets.
const offsets = {};
const offsetText = (offsetMin) =>
    (offsets[offsetMin] ??= fixedZone(offsetMin).replace("UTC", ""));

// How a value is written to a cell and read back. The Night schema judges what is read.
const text = { write: (value) => value, read: (cell) => cell };
const word = { ...text, read: (cell) => cell.toLowerCase() };
const number = { ...text, read: (cell) => readNumber(cell) ?? cell };
const length = { ...text, read: (cell) => readCount(cell) ?? cell };
const note = { ...text, write: (value) => value.trim() };
const yesNo = {
    write: (value) => (value ? "yes" : "no"),
    read: (cell) => /^(yes|true)$/i.test(cell)
};
const list = {
    write: (items) => Papa.unparse([items]),
    read: (cell) =>
        (cell.includes('"') ? splitLine(cell, ",") : cell.split(",")).map((item) =>
            item.trim()
        )
};
const time = {
    write: (iso, zone) => {
        const offsetMin = Math.round(offsetAt(toMs(iso), zone) / MINUTE);
        const local = toIso(toMs(iso) + offsetMin * MINUTE).slice(0, 19);
        return `${local.replace("T", " ")} ${offsetText(offsetMin)}`;
    },
    read: (cell) => {
        const stamp = readStamp(cell);
        if (typeof stamp.offsetMin !== "number") return cell;
        return toIso(wallMs(stamp) - stamp.offsetMin * MINUTE || 0);
    }
};

/**
 * `[title, kind, path in a Night]`, with what a doctor wants first. The titles stay in
 * English, so that any copy of the app reads the file. Coordinates are never written.
 */
export const COLUMNS = [
    ["Date", text, "date"],
    ["Bedtime", time, "start"],
    ["Wake time", time, "end"],
    ["Time in bed (min)", length, "summary.durationMin"],
    ["Time asleep (min)", length, "asleepMin"],
    ["Time to fall asleep (min)", number, "summary.latencyMin"],
    ["Awakenings", number, "summary.awakenings"],
    ["Estimated awake (min)", number, "stageMinutes.awake"],
    ["Estimated light sleep (min)", number, "stageMinutes.light"],
    ["Estimated deep sleep (min)", number, "stageMinutes.deep"],
    ["Estimated REM sleep (min)", number, "stageMinutes.rem"],
    ["Snoring (s)", length, "sounds.snoreSec"],
    ["Alignment (0-100)", number, "summary.alignment"],
    ["Recovery (0-100)", number, "summary.recovery"],
    ["Wake quality (0-100)", number, "summary.wakeQuality"],
    ["Tags", list, "tags"],
    ["Note", note, "note"],
    ["Kind", word, "kind"],
    ["Source", word, "origin"],
    ["Status", word, "state"],
    ["Ended by", word, "endedBy"],
    ["Battery low at", time, "lowBatteryAt"],
    ["Movement", word, "summary.staging"],
    ["Alarm set for", time, "plannedWake"],
    ["Alarm rang", time, "firstRingAt"],
    ["Alarm stopped", time, "actualWake"],
    ["Snoozes", number, "snoozes"],
    ["Estimated stage at alarm", word, "summary.stageAtAlarm"],
    ["Microphone on", yesNo, "micUsed"],
    ["Listened for (s)", length, "sounds.heardSec"],
    ["Snoring level (dBFS)", number, "sounds.snoreDb"],
    ["Talking (s)", length, "sounds.talkSec"],
    ["Other noise (s)", length, "sounds.noiseSec"],
    ["Solar night start", time, "solarNightStart"],
    ["Solar night end", time, "solarNightEnd"],
    ["Solar night assumed", yesNo, "solarNightFallback"],
    ["Time zone", text, "zone"],
    ["Alarm id", text, "alarmSource"],
    ["Night id", text, "id"]
].map(([title, kind, path]) => {
    const [field, group] = path.split(".").reverse();
    return { title, ...kind, field, group };
});

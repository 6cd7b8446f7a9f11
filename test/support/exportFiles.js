import { Zip, ZipDeflate } from "fflate";
import moment from "moment-timezone";

import { range } from "@/utils/numbers";
import { DAY, HOUR, MINUTE } from "@/utils/time/units";

import { seededRandom } from "./random";

const COLUMNS =
    "Id,Tz,From,To,Sched,Hours,Rating,Comment,Framerate,Snore,Noise,Cycles,DeepSleep,LenAdjust,Geo";
const MOVEMENTS = 90;
const EVENTS = 35;
const NOISE_FROM = 13;

const quote = (cells) => cells.map((cell) => `"${cell}"`).join(",");

/** A Sleep as Android export of a night a day before `now`, as wide as real ones: 3 kB each. */
export const sleepAsAndroidExport = ({ count, now, zone }) => {
    const random = seededRandom(count);
    const local = (ms) => moment.tz(ms, zone).format("DD. MM. YYYY H:mm");
    const levels = (scale) =>
        range(0, MOVEMENTS).map(() => (random() * scale).toPrecision(7));
    const times = range(0, MOVEMENTS).map((n) =>
        moment.utc(n * 5 * MINUTE).format("H:mm")
    );
    const header = `${COLUMNS},${quote([...times, ...Array(EVENTS).fill("Event")])}`;

    const record = (daysAgo) => {
        const midnight = (Math.floor(now / DAY) - daysAgo) * DAY;
        const start = midnight - Math.round(random() * 2 * HOUR);
        const end = start + Math.round((6 + random() * 3) * HOUR);
        const values = [
            ...[start, zone, local(start), local(end), local(end)],
            ...[
                ((end - start) / HOUR).toFixed(3),
                "0.0",
                "Woke once #home #sport",
                10007
            ],
            ...[Math.round(random() * 900), "0.03", 5, "0.41", -12, ""],
            ...levels(10),
            ...range(0, EVENTS).map((n) => `LIGHT_START-${start + n * 10 * MINUTE}`)
        ];
        const noise = daysAgo % 3 ? [] : [",".repeat(NOISE_FROM) + quote(levels(900))];
        return [header, quote(values), ...noise];
    };

    return `${range(1, count + 1)
        .flatMap(record)
        .join("\n")}\n`;
};

/** A zip as Android writes one, with each file's sizes after its bytes. */
export const streamedZip = (files, options) => {
    const chunks = [];
    const zip = new Zip((error, chunk) => chunks.push(chunk));
    for (const [name, bytes] of Object.entries(files)) {
        const entry = new ZipDeflate(name, options);
        zip.add(entry);
        entry.push(bytes, true);
    }
    zip.end();
    return Buffer.concat(chunks);
};

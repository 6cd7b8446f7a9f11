import { SECOND } from "@/utils/time/units";

import { readCount, readLength } from "../cells";

export const sleepCycle = {
    name: "Sleep Cycle",
    columns: {
        start: ["Start", "Went to bed"],
        end: ["End", "Woke up"],
        inBed: ["Time in bed"],
        inBedSec: ["Time in bed (seconds)"],
        asleepSec: ["Time asleep (seconds)"],
        didSnore: ["Did snore"],
        snoreSec: ["Snore time", "Snore time (seconds)"],
        notes: ["Sleep Notes", "Notes"]
    },
    marks: ["Sleep quality", "Time in bed", "Time in bed (seconds)", "Went to bed"],
    read: (row) => {
        const snoreSec = readCount(row.snoreSec);
        return {
            lengthMs: readLength(row.inBed) ?? readCount(row.inBedSec) * SECOND,
            // It writes 0 for a night that it could not analyse, or did not listen to.
            asleepMin: Math.round(readCount(row.asleepSec) / 60) || null,
            snoreSec: snoreSec || /^true$/i.test(row.didSnore) ? snoreSec : null,
            // Its notes are ticked from a list: "Ate late:Worked out".
            tags: row.notes === "—" ? [] : row.notes.split(":").map((tag) => tag.trim())
        };
    }
};

import { readLength } from "../cells";

export const pleesTracker = {
    name: "Plees Tracker",
    columns: {
        start: ["start"],
        end: ["stop"],
        length: ["length"],
        comment: ["comment"]
    },
    marks: ["sid", "rating"],
    read: (row) => ({ lengthMs: readLength(row.length), note: row.comment })
};

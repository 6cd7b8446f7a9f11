import { LONG_LABEL, WORK, sleeper } from "./people";
import { scene } from "./scene";
import { chooseFile, fill, go, press } from "./steps";

const TRACK = {
    id: "own-track",
    kind: "user",
    name: "Peer Gynt Suite No. 1, Op. 46: Morning Mood (live recording)",
    fileUri: "tracks/own-track.mp3",
    durationSec: 230
};
const ALARMS = [{ ...WORK, label: LONG_LABEL, soundId: TRACK.id }];
const FULL = sleeper({}, { premium: true, alarms: ALARMS, stored: { sounds: [TRACK] } });
const LIMITED = sleeper(
    { wakeEarliestMin: 360, wakeLatestMin: 450 },
    { path: "/alarm/sunrise" }
);

const edit = go("/alarm/alarm-1");
const sounds = press("alarm.sound.title");

export const editor = {
    new: scene("alarm.editor.new", { path: "/alarm/new" }),
    full: scene("alarm.editor.delete", FULL, edit),
    delete: scene(
        "alarm.editor.deleteQuestion",
        FULL,
        edit,
        press("alarm.editor.delete")
    ),
    discard: scene(
        "common.discard.title",
        FULL,
        edit,
        fill("alarm.editor.label", "Gym"),
        press("common.actions.back")
    ),
    sounds: scene("alarm.sound.chooseTrack", FULL, edit, sounds),
    "sounds-locked": scene("alarm.sound.chooseTrack", { path: "/alarm/new" }, sounds),
    "track-refused": scene(
        "alarm.sound.failures.unplayable",
        FULL,
        edit,
        sounds,
        chooseFile("alarm.sound.chooseTrack", () => "not a sound")
    ),
    sunrise: scene("alarm.year.title", sleeper({}, { path: "/alarm/sunrise" })),
    "sunrise-limits": scene("alarm.year.title", LIMITED),
    "sunrise-crossed": scene(
        "alarm.limits.crossed",
        LIMITED,
        fill("alarm.limits.times.wakeEarliestMin", "09:00")
    )
};

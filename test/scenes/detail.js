import { nightsOf } from "../support/browserReads";
import { member, sleeper } from "./people";
import { scene } from "./scene";
import { fill, press, refuseReads, reload } from "./steps";

/** Opens a night by its position from the newest. Among the samples, the odd ones are fixed. */
const open = (position) => async (app) => {
    const nights = await nightsOf(app);
    await app.go(`/sleep/${nights[position].id}`);
};

const SPAN = { start: "2027-01-10T02:10:00Z", end: "2027-01-10T12:55:00Z" };
const IMPORTED = {
    ...SPAN,
    origin: "imported",
    zone: "America/Argentina/Buenos_Aires",
    reportedAsleepMin: 618,
    sounds: { snoreSec: 4500 },
    tags: ["alcohol", "late coffee", "new pillow from the shop near the office"],
    note: "The neighbours had a party until two, and then the cat wanted out. Dreamt of missing a train, woke with a dry throat and a stiff neck."
};
const CUT_SHORT = { ...SPAN, endedBy: "killed", lowBatteryAt: "2027-01-10T04:00:00Z" };

const scrub = ({ page }) => page.getByRole("slider").click();
const edit = press("sleep.editor.edit");
const save = press("common.actions.save");

export const detail = {
    full: scene("sounds.clips.hint", member(1), open(0)),
    scrubbed: scene("sleep.timeline.stagedReading", member(2), open(1), scrub),
    locked: scene("common.premium.unlock", sleeper({}, { nights: 1 }), open(0)),
    nap: scene("sleep.marks.nap", member(6), open(5)),
    gap: scene("sleep.timeline.gap", member(8), open(7)),
    nightstand: scene("sleep.remarks.staging.still.title", member(11), open(10)),
    aborted: scene("sleep.marks.aborted", member(14), open(13)),
    imported: scene("sleep.marks.imported", member([IMPORTED]), open(0)),
    "cut-short": scene("sleep.remarks.endedBy.killed", member([CUT_SHORT]), open(0)),
    unreadable: scene(
        "sounds.unreadable",
        member(1),
        open(0),
        refuseReads("epochs/"),
        refuseReads("clips/"),
        reload
    ),
    gone: scene("sleep.detail.gone", { path: "/sleep/gone" }),
    closed: scene("common.premium.unlock", sleeper({}, { nights: 5 }), open(4)),
    delete: scene("sleep.delete.body", member(1), open(0), press("sleep.delete.action")),
    add: scene("sleep.editor.ownTag", { path: "/sleep/edit" }),
    "add-overlap": scene("sleep.editor.faults.overlap", member(1, "/sleep/edit"), save),
    edit: scene("sleep.editor.ownTag", member([IMPORTED]), open(0), edit),
    "edit-wrong": scene(
        "sleep.editor.faults.order",
        member([CUT_SHORT]),
        open(0),
        edit,
        fill("sleep.editor.edges.end.time", "01:00"),
        save
    )
};

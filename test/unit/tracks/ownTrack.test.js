import { deleteAlarm, saveAlarm } from "@/state/actions/alarmActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { chooseTrack, removeUnusedTracks } from "@/state/actions/soundActions";

import { startTestApp } from "../../support/testApp";

let app;
beforeEach(async () => {
    app = await startTestApp({ premium: true });
});

const files = () => [...app.services.files.contents.keys()];
const choose = (name = "Morning.MP3", bytes = 10) => {
    app.services.documents.offer(name, new Uint8Array(bytes));
    return app.dispatch(chooseTrack());
};

test("a track is copied under a name of the app's own", async () => {
    const id = await choose("../Op. 46 Morning.MP3");
    const fileUri = `tracks/${id}.mp3`;
    expect(files()).toEqual([fileUri]);
    expect(app.stored("sounds")).toEqual([
        { id, kind: "user", name: "../Op. 46 Morning", fileUri, durationSec: 20 }
    ]);
});

test("backing out of the picker changes nothing", async () => {
    expect(await app.dispatch(chooseTrack())).toBeNull();
    expect(app.state().toast).toBeNull();
});

test.each([
    ["tooLarge", 100_000_001, () => {}],
    ["unplayable", 0, () => {}],
    ["diskFull", 10, () => app.setPhone({ freeBytes: 5 })],
    ["failed", 10, () => app.services.files.fail("copyIn")]
])(
    "%s: says so, falls back to the default tone and leaves no file",
    async (why, bytes, arrange) => {
        await arrange();
        expect(await choose("a.mp3", bytes)).toBe("daybreak");
        expect(app.state().toast.key).toBe(`alarm.sound.failures.${why}`);
        expect([files(), app.state().sounds]).toEqual([[], []]);
    }
);

test("a launch removes tracks that no alarm uses, and stray copies", async () => {
    const [classic, sunrise] = [await choose(), await choose(), await choose()];
    await app.services.files.write("tracks/stray.mp3", new Uint8Array(1));
    await app.dispatch(saveAlarm({ soundId: classic, enabled: false }));
    await app.dispatch(settingsChanged({ sunriseSoundId: sunrise }));
    await app.reopen();
    expect(files()).toEqual([`tracks/${classic}.mp3`, `tracks/${sunrise}.mp3`]);
    expect(app.state().sounds).toHaveLength(2);
});

test("a track stays while its alarm's deletion cannot be saved", async () => {
    const alarm = await app.dispatch(saveAlarm({ soundId: await choose() }));
    app.services.storage.fail("multiSet");
    await app.dispatch(deleteAlarm(alarm.id));
    await app.dispatch(removeUnusedTracks());
    expect(files()).toHaveLength(1);
});

test("a track stays when the saved alarms cannot be read", async () => {
    await app.dispatch(saveAlarm({ soundId: await choose() }));
    app.services.storage.contents.set("alarms", "[{");
    await app.reopen();
    expect(files()).toHaveLength(1);
});

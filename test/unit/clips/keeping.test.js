import { FileError } from "@/services/files";
import { deleteAllClips, deleteClip } from "@/state/actions/clipActions";
import { deleteNights } from "@/state/actions/nightActions";
import { goToBed, stopTracking } from "@/state/actions/sessionActions";
import { eraseAllData } from "@/state/actions/storageActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { clipsKey } from "@/state/storage/keys";
import { range } from "@/utils/numbers";
import { clipUri } from "@/utils/sound/clipFiles";
import { MINUTE } from "@/utils/time/units";

import { startListeningNight } from "./listeningNight";

const nightWithClips = async (count) => {
    const app = await startListeningNight();
    for (let made = 0; made < count; made++) {
        await app.hearBang();
        await app.advance(2 * MINUTE);
    }
    await app.dispatch(stopTracking());
    return app;
};

const urisOf = (clips) => clips.map(({ fileUri }) => fileUri);

test("a night keeps its newest 50 clips, and counts every event", async () => {
    const app = await nightWithClips(52);

    expect(app.clips()).toHaveLength(50);
    expect(app.clips()[0].t).toMatch("T22:05");
    expect(app.fileUris()).toEqual(urisOf(app.clips()));
    expect(selectNights(app.state())[0].sounds.noiseSec).toBe(104);
});

test("past 500 MB in all, the oldest clips of any night make room", async () => {
    const app = await nightWithClips(2);
    const [oldest, older] = urisOf(app.clips());
    [oldest, older].forEach((uri) =>
        app.services.files.contents.set(uri, { length: 250e6 })
    );

    await app.dispatch(goToBed());
    await app.hearBang();
    expect(urisOf(app.clips())).toEqual([older]);
    expect(app.fileUris()).toEqual([
        older,
        expect.stringContaining(app.state().session.id)
    ]);
});

test.each([
    ["nearly full", (app) => app.setPhone({ freeBytes: 50e6 })],
    [
        "full",
        (app) => app.services.files.fail("write", { error: new FileError("diskFull") })
    ]
])("a disk that is %s costs the clips and nothing else", async (_, fill) => {
    const app = await startListeningNight({ alarms: [{ hour: 22, minute: 5 }] });
    await fill(app);
    await app.hearBang();
    await app.advance(5 * MINUTE);

    expect(app.fileUris()).toEqual([]);
    expect(app.log()).toMatchObject({ clips: [], marks: "4", clipsLost: true });
    expect(app.state().session.sounds.noiseSec).toBe(2);
    expect(app.services.speaker.isAudible()).toBe(true);
});

test("deleting clips removes their files and leaves the marks", async () => {
    const app = await nightWithClips(3);
    const [first, ...rest] = app.clips();
    const { marks } = app.log();

    await app.dispatch(deleteClip(first));
    expect([app.clips(), app.fileUris()]).toEqual([rest, urisOf(rest)]);
    await app.dispatch(deleteAllClips());
    expect([app.clips(), app.fileUris(), app.log().marks]).toEqual([[], [], marks]);
});

test("two deletes at once both hold", async () => {
    const app = await nightWithClips(2);
    await Promise.all(app.clips().map((clip) => app.dispatch(deleteClip(clip))));

    expect(app.clips()).toEqual([]);
});

test("a clip whose file will not go stays listed, and the user is told", async () => {
    const app = await nightWithClips(1);
    app.services.files.fail("remove");
    await app.dispatch(deleteClip(app.clips()[0]));

    expect(app.clips()).toHaveLength(1);
    expect(app.state().toast).toMatchObject({ key: "sounds.deleteFailed" });
});

test("deleting a night deletes its files and no others", async () => {
    const app = await nightWithClips(2);
    await app.dispatch(goToBed());
    await app.hearBang();
    await app.dispatch(deleteNights([app.id]));

    expect(app.log()).toBeNull();
    expect(app.fileUris()).toEqual([expect.stringContaining(app.state().session.id)]);
});

test("a clip being written during Delete all data leaves nothing behind", async () => {
    const app = await startListeningNight();
    const release = app.services.files.hold("write");
    await app.hearBang();
    await app.dispatch(eraseAllData());
    release();
    await app.advance(MINUTE);

    expect([app.log(), app.fileUris()]).toEqual([null, []]);
});

test("a launch sweeps files that no record lists", async () => {
    const app = await nightWithClips(1);
    const kept = app.fileUris();
    const orphans = [
        clipUri(app.id, app.now()),
        clipUri("deleted", 1),
        "clips/stray.tmp"
    ];
    orphans.forEach((uri) => app.services.files.contents.set(uri, new Uint8Array(1)));

    await app.reopen();
    await app.advance(MINUTE);
    expect(app.fileUris()).toEqual(kept);
});

test("the sweep reads one record, however many nights have clips", async () => {
    const app = await nightWithClips(1);
    const { files, storage } = app.services;
    for (const night of range(0, 300)) {
        files.contents.set(clipUri(`old-${night}`, night), new Uint8Array(1));
        storage.contents.set(clipsKey(`old-${night}`), "{}");
    }
    const multiGet = jest.spyOn(storage, "multiGet");

    await app.reopen();
    await app.advance(MINUTE);
    const read = multiGet.mock.calls
        .flat(2)
        .filter((key) => key.startsWith(clipsKey("")));
    expect(read).toEqual([clipsKey(app.id)]);
    expect(app.fileUris()).toHaveLength(301);
});

test("the sweep removes nothing while the storage cannot be read", async () => {
    const app = await nightWithClips(1);
    await app.reopen();
    app.services.storage.fail("multiGet");
    await app.advance(MINUTE);

    expect(app.fileUris()).toHaveLength(1);
});

import { loadHistory } from "@/state/actions/nightActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { unreadableAcknowledged } from "@/state/actions/storageActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { NewerFormatError, migrate } from "@/state/storage/migrate";

import { createStorage } from "../../services/files";
import { sleepsFrom } from "../../support/sleeps";
import { startTestApp } from "../../support/testApp";

const NOW = Date.parse("2027-06-21T12:00Z");

const reopenWith = async (key, text) => {
    const app = await startTestApp({ now: NOW });
    app.services.storage.contents.set(key, text);
    return app.reopen();
};

const copiesOf = (app, key) =>
    [...app.services.storage.contents]
        .filter(([name]) => name.startsWith(`aside/${key}@`))
        .map(([, text]) => text);

test.each(['{"lat": 51.5', "[1]", '"text"', ""])(
    "settings stored as %j are set aside and reported until acknowledged",
    async (text) => {
        const app = await reopenWith("settings", text);
        await app.dispatch(settingsChanged({ dawnLight: false }));
        await app.reopen();
        expect(copiesOf(app, "settings")).toEqual([text]);
        expect(app.state().unreadable).toEqual(["settings"]);

        await app.dispatch(unreadableAcknowledged());
        await app.reopen();
        expect(app.state().unreadable).toEqual([]);
        expect(copiesOf(app, "settings")).toEqual([text]);
    }
);

test("one damaged field or night costs only itself", async () => {
    const withField = await reopenWith("settings", '{"lat":51.51,"goal":7}');
    expect(withField.state().settings).toMatchObject({ lat: 51.51, goal: "gentle" });

    const [good, bad] = sleepsFrom("2027-06-10", 2, "23:00-07:00");
    const app = await reopenWith(
        "nights/2027-06",
        JSON.stringify([{ ...bad, end: 4 }, good])
    );
    expect(selectNights(app.state())).toEqual([good]);
    expect(copiesOf(app, "nights/2027-06")).toHaveLength(1);
});

test("storage that fails at launch is neither written to nor taken for empty", async () => {
    const app = await startTestApp({ alarms: [{ id: "a", repeatDays: [1] }] });
    const { storage } = app.services;
    const [stored, pending] = [new Map(storage.contents), app.pending()];
    expect(pending.length).toBeGreaterThan(0);

    const mend = storage.fail("multiGet");
    await expect(app.reopen()).rejects.toThrow();
    expect(storage.contents).toEqual(stored);
    expect(app.pending()).toEqual(pending);

    mend();
    await app.reopen();
    expect(app.state().alarms).toHaveLength(1);
});

test("a launch reads recent nights only, and a failed history can be read again", async () => {
    const [old] = sleepsFrom("2020-03-10", 1, "23:00-07:00");
    const [recent] = sleepsFrom("2027-06-10", 1, "23:00-07:00");
    const stored = { "nights/2020-03": [old], "nights/2027-06": [recent] };
    const app = await startTestApp({ now: NOW, stored });
    expect(selectNights(app.state())).toEqual([recent]);

    app.services.storage.fail("getAllKeys", { times: 1 });
    expect(await app.dispatch(loadHistory())).toBe(false);
    expect(await app.dispatch(loadHistory())).toBe(true);
    expect(selectNights(app.state())).toEqual([recent, old]);
});

test("migrations run once each, and resume after one is interrupted", async () => {
    const storage = createStorage();
    storage.contents.set("format", "1");
    const steps = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error("killed"))];

    await expect(migrate(storage, steps)).rejects.toThrow("killed");
    expect(storage.contents.get("format")).toBe("2");
    await migrate(storage, steps);
    await migrate(storage, steps);
    expect(steps.map((step) => step.mock.calls.length)).toEqual([1, 2]);
    expect(storage.contents.get("format")).toBe("3");
});

test("data from a newer version is refused", async () => {
    await expect(reopenWith("format", "99")).rejects.toThrow(NewerFormatError);
});

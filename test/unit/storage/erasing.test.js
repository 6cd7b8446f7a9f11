import { goToBed } from "@/state/actions/sessionActions";
import { eraseAllData } from "@/state/actions/storageActions";
import { HOUR, MINUTE } from "@/utils/time/units";

import { LONDON } from "../../support/seed";
import { startTestApp } from "../../support/testApp";

test.each([
    ["winding", 5 * MINUTE],
    ["tracking", 45 * MINUTE],
    ["ringing", 61 * MINUTE]
])(
    "deleting all data while %s stops the night and leaves nothing",
    async (state, wait) => {
        const app = await startTestApp({
            premium: true,
            settings: { ...LONDON, sunriseEnabled: true },
            alarms: [{ hour: 23 }]
        });
        const { files, microphone, speaker, storage } = app.services;
        await app.dispatch(goToBed());
        await app.advance(wait);
        await files.write("clips/a.wav", new Uint8Array(4));
        expect(app.state().session.state).toBe(state);

        await app.dispatch(eraseAllData());
        await app.advance(12 * HOUR);
        await app.background();
        await app.foreground();

        expect(app.state().session).toBeNull();
        expect([
            ...storage.contents.keys(),
            ...files.contents.keys(),
            ...app.pending()
        ]).toEqual([]);
        expect([microphone.isOpen(), speaker.isPlaying()]).toEqual([false, false]);
        expect(app.phone.get()).toMatchObject({
            brightness: null,
            nightMode: false,
            vibrating: false
        });
    }
);

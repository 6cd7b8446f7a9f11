import { goToBed } from "@/state/actions/sessionActions";
import { clipsKey } from "@/state/storage/keys";
import { clipsOf } from "@/utils/sound/clipLog";

import { hiss, recording } from "../../support/sounds";
import { startTestApp } from "../../support/testApp";

const BANG = recording(30, [{ atSec: 4, sound: hiss(2) }]).samples;

/** A Premium user who has just gone to bed, at 22:00. */
export const startListeningNight = async ({ settings, ...options } = {}) => {
    const app = await startTestApp({
        premium: true,
        placement: "none",
        settings: { windDownMin: 0, ...settings },
        ...options
    });
    await app.dispatch(goToBed());
    const { id } = app.state().session;
    const log = () => app.stored(clipsKey(id));

    return Object.assign(app, {
        id,
        log,
        clips: () => (log() ? clipsOf(log(), id) : []),
        fileUris: () => [...app.services.files.contents.keys()],
        /** 30 s of audio, with a 2 s noise 4 s in. */
        hearBang: () => app.services.microphone.hear(BANG)
    });
};

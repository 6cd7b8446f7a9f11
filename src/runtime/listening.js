import { selectActiveRing } from "@/state/selectors/alarmSelectors";
import { selectCanUse } from "@/state/selectors/premiumSelectors";
import { renderClip } from "@/utils/sound/clipAudio";
import { createClipPacer } from "@/utils/sound/clipPacing";
import { createJobQueue } from "@/utils/sound/jobs";
import { createListener } from "@/utils/sound/listener";
import { createSoundTotals } from "@/utils/sound/soundTotals";
import { createStreamTimes } from "@/utils/sound/streamTimes";
import { SECOND } from "@/utils/time/units";
import { within } from "@/utils/within";

import { createClipKeeper } from "./clipKeeper";

const PAUSE = 3 * SECOND;
// After a pause, the app's own tone may still be dying away in the room.
const ECHO_SEC = 0.5;
const CLIP_STEPS_PER_BUFFER = 2;
const DISK_PATIENCE = 2 * SECOND;

// A microphone that the system has muted gives exact zeros, which no room does.
const isLive = (samples) =>
    Boolean(samples[0] || samples[samples.length >> 1] || samples.at(-1));

/**
 * Listens through one session. Without Premium it only measures the level. Nothing that
 * goes wrong here reaches the night or the alarm.
 */
export const startListening = (context, session) => {
    const { getState } = context.store;
    const { audio, clock } = context.services;
    const canPlay = () => selectCanUse(getState(), "sounds");
    const classify = canPlay();

    const keeper = createClipKeeper(context, session.id);
    const times = createStreamTimes();
    const totals = createSoundTotals(session.sounds);
    const isClipDue = createClipPacer();
    const clipJobs = createJobQueue();
    let lastBufferAt = -Infinity;
    let echoLeftSec = 0;
    let isListening = true;

    const timed = ({ type, startSec, endSec, peakDb }) => {
        const start = times.instantAt(startSec);
        return { type, peakDb, start, end: start + (endSec - startSec) * SECOND };
    };

    function* makeClip({ type, peakDb }, sound, at) {
        keeper.keep({ type, peakDb, at, ...(yield* renderClip(sound)) });
    }

    const listener = createListener({
        classify,
        wantsClip: (event) => isClipDue(timed(event)) && canPlay(),
        onEvent: ({ audio: sound, ...heard }) => {
            const event = timed(heard);
            totals.addEvent(event);
            keeper.mark(event);
            if (sound)
                clipJobs.add(makeClip(event, sound, times.instantAt(sound.startSec)));
        }
    });

    const hear = (samples, sampleRate) => {
        // Between rings the follow-up notifications sound, outside the audio session.
        if (selectActiveRing(getState())) return;
        const now = clock.now();
        const seconds = samples.length / sampleRate;
        if (now - lastBufferAt > PAUSE + seconds * SECOND) {
            listener.interrupt();
            echoLeftSec = ECHO_SEC;
        }
        lastBufferAt = now;
        if (echoLeftSec > 0) return void (echoLeftSec -= seconds);

        times.add(seconds, now);
        listener.push(samples, sampleRate);
        if (isLive(samples)) totals.addAudio(seconds);
        clipJobs.advance(CLIP_STEPS_PER_BUFFER);
    };

    const finishEvents = async () => {
        listener.flush();
        clipJobs.advance(Infinity);
        await within(clock.after, DISK_PATIENCE, keeper.finished());
    };

    const stop = async () => {
        if (!isListening) return;
        isListening = false;
        await Promise.allSettled([audio.stopListening(), finishEvents()]);
    };

    audio.listen((samples, sampleRate) => {
        try {
            hear(samples, sampleRate);
        } catch {
            stop();
        }
    });

    return {
        takeNoiseDb: listener.takeNoiseDb,
        /** For `Session.sounds`. It is complete as soon as `stop` has been called. */
        totals: () => (classify ? totals.read() : null),
        stop
    };
};

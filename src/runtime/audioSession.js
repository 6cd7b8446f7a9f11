import { AudioError } from "@/services/audio";
import { createTurns } from "@/utils/inTurn";
import { SECOND } from "@/utils/time/units";
import { within } from "@/utils/within";

// Most important first. The microphone comes after all of them.
const ROLES = ["ring", "preview", "windDown"];
const CHECK_EVERY = 5 * SECOND;
const PATIENCE = 3 * SECOND;
// Longer than the speaker itself waits for a slow file.
const PLAY_PATIENCE = 10 * SECOND;

const stall = () => Promise.reject(new AudioError("stalled"));

/**
 * The one owner of the speaker and the microphone. On iOS an open microphone silences
 * playback, so exactly one of them runs: callers say what they want, and the most
 * important wish gets the hardware. Whatever a phone call or the system has stopped is
 * started again.
 */
export const createAudioSession = ({ clock, microphone, speaker }) => {
    const inTurn = createTurns();
    const wishes = {};
    let holder = null;
    let heard = false;
    let microphoneBarred = false;
    let cancelCheck = () => {};

    const wanted = () =>
        (microphoneBarred ? ROLES : [...ROLES, "listen"])
            .map((role) => wishes[role])
            .find(Boolean) ?? null;

    // Calls take turns, so one that hung would hold up the alarm, and Stop.
    const patiently = (call) => within(clock.after, PATIENCE, call).catch(() => {});

    const release = async () => {
        const last = holder;
        holder = null;
        cancelCheck();
        if (last) await patiently((last.role === "listen" ? microphone : speaker).stop());
    };

    const end = (wish) => {
        if (wishes[wish.role] !== wish) return;
        delete wishes[wish.role];
        wish.onEnd?.();
    };

    const openMicrophone = (wish) =>
        patiently(
            microphone.start((samples, sampleRate) => {
                heard = true;
                if (wanted() === wish) wish.onBuffer(samples, sampleRate);
            })
        );

    const sound = async (wish) => {
        const onEnd = () => {
            end(wish);
            settle();
        };
        try {
            const { source, loop, volume } = wish;
            const starting = speaker.play(source, { loop, volume, onEnd });
            await within(clock.after, PLAY_PATIENCE, starting, stall);
            wish.played = true;
        } catch (error) {
            // A loop that has played is only interrupted, and the next check tries again.
            if (wish.played && wish.loop) return;
            wish.error = error;
            end(wish);
        }
    };

    const handOver = async () => {
        while (holder !== wanted()) {
            await release();
            holder = wanted();
            if (holder) await (holder.role === "listen" ? openMicrophone : sound)(holder);
        }
        watch();
    };

    const settle = () => inTurn(handOver);

    const watch = () => {
        cancelCheck();
        heard = false;
        if (holder) cancelCheck = clock.after(CHECK_EVERY, check);
    };

    const check = () => {
        const suspect = holder;
        if (suspect.role === "listen" ? heard : speaker.isPlaying()) return watch();
        if (suspect.role !== "listen" && !suspect.loop) end(suspect);
        inTurn(async () => {
            if (holder === suspect) await release();
            await handOver();
        });
    };

    const stop = (...roles) => {
        roles.forEach((role) => wishes[role] && end(wishes[role]));
        return settle();
    };

    return {
        /** Rejects if it will not play. `onEnd` comes once, however the sound ends. */
        play: async (role, source, { loop = false, volume = 1, onEnd } = {}) => {
            const wish = { role, source, loop, volume, onEnd };
            [wishes[role], role === "ring" && wishes.preview]
                .filter(Boolean)
                .forEach(end);
            wishes[role] = wish;
            await settle();
            if (wish.error) throw wish.error;
        },
        setVolume: (role, volume) => {
            if (!wishes[role]) return;
            wishes[role].volume = volume;
            if (holder === wishes[role]) speaker.setVolume(volume);
        },
        stop: (role) => stop(role),
        /** Buffers come whenever nothing plays. */
        listen: (onBuffer) => {
            wishes.listen = { role: "listen", onBuffer };
            return settle();
        },
        /** Keeps it shut even while nothing plays: on iOS it may mute notifications. */
        barMicrophone: (barred) => {
            microphoneBarred = barred;
            return settle();
        },
        stopListening: () => stop("listen"),
        silence: () => stop(...ROLES, "listen")
    };
};

import { trackFailureChanged, volumeBeforeChanged } from "@/state/actions/ringActions";
import { createTurns } from "@/utils/inTurn";
import { DEFAULT_TONE, TONE_IDS } from "@/utils/model/alarm";

// Below this, the media volume is raised to it for the ring.
const WAKING_VOLUME = 0.6;

/** The sound and vibration of a ring. Both calls can be repeated at will. */
export const createRingSound = ({ store, services: { audio, speaker } }) => {
    const inTurn = createTurns();
    // Held here as well as in the state, which Delete all data can empty mid-ring.
    let volumeBefore = store.getState().ring.volumeBefore;
    let isOn = false;
    let playing = null;

    const remember = (volume) =>
        store.dispatch(volumeBeforeChanged((volumeBefore = volume)));

    const adjustMediaVolume = async () => {
        if (isOn) {
            const volume = await speaker.getMediaVolume();
            if (!isOn || volume >= WAKING_VOLUME) return;
            remember(volumeBefore ?? volume);
            await speaker.setMediaVolume(WAKING_VOLUME);
        } else if (volumeBefore !== null) {
            await speaker.setMediaVolume(volumeBefore);
            remember(null);
        }
    };

    // A volume that cannot be read or set must not hold the sound up.
    const settleMediaVolume = () => inTurn(adjustMediaVolume).catch(() => {});

    const turn = (on) => {
        if (on !== isOn) {
            speaker.setVibrating(on);
            audio.barMicrophone(on);
        }
        if (on !== isOn || !on) settleMediaVolume();
        isOn = on;
    };

    const play = async (wish) => {
        const attempt = (source) =>
            audio.play("ring", source, { loop: true, volume: wish.volume }).then(
                () => true,
                () => false
            );
        const isTone = TONE_IDS.includes(wish.soundId);
        const track = store.getState().sounds.find(({ id }) => id === wish.soundId);
        const source = isTone
            ? { tone: wish.soundId }
            : track && { fileUri: track.fileUri };
        if ((source && (await attempt(source))) || playing !== wish) return;

        const heard = await attempt({ tone: DEFAULT_TONE });
        if (playing !== wish) return;
        // Nothing plays during a phone call. The next `ring` tries again.
        if (!heard) playing = null;
        else if (!isTone)
            store.dispatch(trackFailureChanged(track ? "unplayable" : "missing"));
    };

    return {
        ring: (soundId, volume) => {
            turn(true);
            if (playing?.soundId !== soundId)
                return void play((playing = { soundId, volume }));
            if (playing.volume !== volume)
                audio.setVolume("ring", (playing.volume = volume));
        },
        hush: () => {
            turn(false);
            if (playing) audio.stop("ring");
            playing = null;
        }
    };
};

import { createBaseline } from "./baseline";
import { PROBE_BANDS, TICKS_PER_SEC, fromDb, probe } from "./level";
import { createResampler } from "./resample";
import { ANALYSIS_RATE, BAND_COUNT, FRAME_SIZE, spectrumAt } from "./spectrum";

const LOUD = fromDb(15);
// A burst that has begun lasts until it falls under this, so that it does not flicker.
const STILL_LOUD = fromDb(9);
// Under this rise in the probe, a spectrum is not worth its cost.
const STIRRED = fromDb(4.5);
const EVEN = fromDb(3.5);
const PROBE_SEC = 0.02;
const WARM_UP_TICKS = 5;
const TICKS_PER_READING = 3 * TICKS_PER_SEC;
// About one step of a 16-bit sample, so that rounding is never a sound.
const QUIETEST_ROOM = fromDb(-90);
// Far under any live microphone: the stream holds zeros, or one stuck value.
const DEAD = fromDb(-130);

/**
 * Decides, tick by tick, whether any band is 15 dB over the room's baseline. Most ticks
 * are settled by a probe of their last 20 ms; only doubtful ones get a spectrum.
 */
export const createGate = (sampleRate, tickSize) => {
    const stride = Math.max(1, Math.round(sampleRate / ANALYSIS_RATE));
    const probeSize = Math.round(PROBE_SEC * sampleRate);
    const lastFrame = Math.floor((tickSize * ANALYSIS_RATE) / sampleRate) - FRAME_SIZE;
    const resample = createResampler(sampleRate, ANALYSIS_RATE);
    const coarse = createBaseline(PROBE_BANDS, QUIETEST_ROOM);
    const fine = createBaseline(BAND_COUNT, QUIETEST_ROOM / BAND_COUNT);
    const powers = new Float64Array(PROBE_BANDS);
    const lull = new Float32Array(tickSize);
    let lullPower = Infinity;
    let heard = 0;
    let loud = false;

    const bandsAt = (tick, from) =>
        spectrumAt(resample(tick, from, from + FRAME_SIZE), 0).bands;

    // The baseline is read in the lulls, so an hour of snoring does not lift it. A lull
    // is chosen by its end and read at its start, or chance dips would drag it down.
    const learnRoom = (tick) => {
        const power = powers[0] * powers[1] * powers[2];
        if (power < lullPower) {
            lullPower = power;
            lull.set(tick);
        }
        if (++heard > WARM_UP_TICKS && heard % TICKS_PER_READING) return;
        probe(lull, 0, probeSize, stride, powers);
        coarse.add(powers);
        fine.add(bandsAt(lull, 0));
        lullPower = Infinity;
    };

    const isLoud = (tick) => {
        const needed = loud ? STILL_LOUD : LOUD;
        const rise = coarse.rise(powers);
        if (rise < STIRRED) return false;
        if (rise > needed) return true;
        // An even rise hides nothing under a hum, and narrow bands would only add flicker.
        if (coarse.allRoseBy(powers, rise / EVEN)) return false;
        // A near miss earns a look at the whole tick, and not only at its end.
        const frames = rise > STILL_LOUD ? [lastFrame, lastFrame >> 1, 0] : [lastFrame];
        return frames.some((from) => fine.rise(bandsAt(tick, from)) > needed);
    };

    /** `{ power, loud }` for a tick's samples, or null when they hold no audio. */
    return (tick) => {
        probe(tick, tickSize - probeSize, tickSize, stride, powers);
        const power = powers[0];
        if (!(power > DEAD)) return null;
        loud = heard >= WARM_UP_TICKS && isLoud(tick);
        learnRoom(tick);
        return { power, loud };
    };
};

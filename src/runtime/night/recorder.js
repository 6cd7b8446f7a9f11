import { epochsKey } from "@/state/storage/keys";
import { countEpochs, packMinutes, withMinute } from "@/utils/sleep/epochCodec";
import { MINUTE, toMs } from "@/utils/time/units";

/**
 * Saves one epoch for each minute of the wall clock, from `takeMinute()`. Minutes that the
 * app sleeps through stay gaps. `onMinute` gets each epoch and the instant it began.
 */
export const startRecorder = ({ services }, session, { takeMinute, onMinute }) => {
    const { clock, vault } = services;
    const start = toMs(session.start);
    let epochs = packMinutes(session.start, []);
    let index = 0;

    const record = () => {
        const minute = takeMinute();
        // A clock that was set back must not overwrite what is already recorded.
        if (index >= countEpochs(epochs)) {
            epochs = withMinute(epochs, index, minute);
            vault.write(epochsKey(session.id), epochs);
        }
        return minute;
    };

    const tick = () => {
        const elapsed = clock.now() - start;
        const current = Math.floor(elapsed / MINUTE);
        cancelTick = clock.after((current + 1) * MINUTE - elapsed, tick);
        if (current === index) return;
        const minuteStart = start + index * MINUTE;
        const minute = record();
        index = current;
        onMinute(minute, minuteStart);
    };
    let cancelTick = clock.after(start + MINUTE - clock.now(), tick);

    return { epochs: () => epochs, recordLastMinute: record, stop: () => cancelTick() };
};

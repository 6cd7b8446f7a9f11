import { MINUTE } from "@/utils/time/units";

import { createListeners } from "./listeners";
import { permissionOf } from "./phone";
import { createSleeper } from "./sleeper";

const SAMPLE_MS = 200;

/** Replays a simulated sleeper, who goes to bed when the watch begins. */
export const createMotion = (phone, clock) => {
    const watchers = createListeners();
    return {
        watch: (onSample) => {
            const began = clock.now();
            const sampleAt = createSleeper();
            const unwatch = watchers.add(onSample);
            const cancel = clock.every(SAMPLE_MS, () => {
                const { placement, platform, inForeground } = phone.get();
                if (placement === "none") return;
                if (platform === "android" && !inForeground) return;
                onSample(
                    ...sampleAt((clock.now() - began) / MINUTE, placement === "bed")
                );
            });
            return () => {
                cancel();
                unwatch();
            };
        },

        isWatched: () => watchers.count() > 0,
        /** A sample of the test's own: (x, y, z). */
        emit: watchers.emit
    };
};

export const createLocator = (phone) => ({
    ...permissionOf(phone, "location"),
    locate: async () => {
        const { permissions, position } = phone.get();
        return permissions.location === "granted" ? position : null;
    }
});

export const createBattery = (phone) => ({ read: async () => phone.get().battery });

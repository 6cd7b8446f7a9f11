import { MINUTE } from "@/utils/time/units";

import { permissionOf } from "./phone";
import { createSleeper } from "./sleeper";

const SAMPLE_MS = 200;

/** Replays a simulated sleeper, who goes to bed when the watch begins. */
export const createMotion = (phone, clock) => {
    const watchers = new Set();
    return {
        watch: (onSample) => {
            const began = clock.now();
            const sampleAt = createSleeper();
            watchers.add(onSample);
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
                watchers.delete(onSample);
            };
        },

        isWatched: () => watchers.size > 0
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

import { Accelerometer } from "expo-sensors";

const SAMPLE_INTERVAL_MS = 100;

export const createMotion = () => ({
    watch: (onSample) => {
        Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
        const subscription = Accelerometer.addListener(({ x, y, z }) =>
            onSample(x, y, z)
        );
        return () => subscription.remove();
    }
});

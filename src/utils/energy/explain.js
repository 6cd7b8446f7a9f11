import { sleptMin } from "@/utils/sleep/sleepDays";

import { FULL_RECOVERY_MIN, alignmentOf, recoveryCosts, wakeCosts } from "./scores";

// Each gives one sentence that accounts for a score from the night's own figures.

export const explainAlignment = (night, t, format) => {
    const alignment = alignmentOf(night);
    if (!alignment) return t("energy.alignment.noPlace");
    const { sharedMin } = alignment;
    const { durationMin } = night.summary;
    const figures = {
        shared: format.duration(sharedMin),
        inBed: format.duration(durationMin)
    };
    if (sharedMin === 0) return t("energy.alignment.none", figures);
    return sharedMin < durationMin
        ? t("energy.alignment.part", figures)
        : t("energy.alignment.all", figures);
};

export const explainRecovery = (night, t, format) => {
    const lengths = {
        slept: format.duration(sleptMin(night)),
        full: format.duration(FULL_RECOVERY_MIN)
    };
    const count = night.summary.awakenings;
    if (count === null) return t("energy.recovery.durationOnly", lengths);
    const { duration, awakenings: points } = recoveryCosts(night);
    if (duration && points)
        return t("energy.recovery.both", { ...lengths, count, points, more: duration });
    if (duration) return t("energy.recovery.duration", { ...lengths, count: duration });
    if (points) return t("energy.recovery.awakenings", { ...lengths, count, points });
    return t("energy.recovery.full", lengths);
};

export const explainWakeQuality = (night, t) => {
    if (night.summary.wakeQuality === null)
        return night.firstRingAt && !night.actualWake
            ? t("energy.wake.missed")
            : t("energy.wake.noAlarm");
    const { snoozes: points, deep } = wakeCosts(night);
    const figures = { count: night.snoozes, points };
    if (points)
        return deep ? t("energy.wake.both", figures) : t("energy.wake.snoozes", figures);
    return deep ? t("energy.wake.deep") : t("energy.wake.full");
};

const SUGGESTED = { wakeEarliestMin: 6 * 60, wakeLatestMin: 8 * 60 };

export const hasLimits = ({ wakeEarliestMin, wakeLatestMin }) =>
    wakeEarliestMin !== null || wakeLatestMin !== null;

export const limitsCross = ({ wakeEarliestMin, wakeLatestMin }) =>
    wakeEarliestMin !== null && wakeLatestMin !== null && wakeEarliestMin > wakeLatestMin;

/** Both limits: those that are set, and suggestions that do not cross them. */
export const suggestLimits = ({ wakeEarliestMin: earliest, wakeLatestMin: latest }) => ({
    wakeEarliestMin: earliest ?? Math.min(SUGGESTED.wakeEarliestMin, latest ?? Infinity),
    wakeLatestMin: latest ?? Math.max(SUGGESTED.wakeLatestMin, earliest ?? 0)
});

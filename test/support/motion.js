/** Motion scores from runs of `[minutes, score]`. */
export const runsOf = (...runs) =>
    runs.flatMap(([minutes, score]) => Array(minutes).fill(score));

/** Eight hours: ten restless minutes, turns through the night, and one waking at 240. */
export const PLAIN_NIGHT = runsOf(
    [10, 0.8],
    [100, 0],
    [5, 0.25],
    [125, 0],
    [8, 0.7],
    [100, 0],
    [5, 0.25],
    [127, 0]
);

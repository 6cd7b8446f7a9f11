export const LOW_MOTION = 0.05;

// Longer than the quiet between two presses of Snooze.
const SETTLED_MIN = 10;
const HANDLING_SHARE = 0.25;
const BUMP_SHARE = 0.01;
const BUMPS_AT_LEAST = 2;

/** Minutes before the phone first lay settled: all of them if it never did. */
const handlingMin = (moved) => {
    let quiet = 0;
    const settled = moved.findIndex((didMove) => {
        quiet = didMove ? 0 : quiet + 1;
        return quiet === SETTLED_MIN;
    });
    return settled < 0 ? moved.length : settled + 1 - SETTLED_MIN;
};

/**
 * Whether a phone sensed no sleeper, as on a nightstand. Being put down, being picked up
 * and a stray bump do not count as movement.
 */
export const isMotionless = (motions) => {
    const moved = motions.map((motion) => motion >= LOW_MOTION);
    const lying = moved.slice(
        handlingMin(moved),
        moved.length - handlingMin([...moved].reverse())
    );
    // What goes on for much of the night is a restless sleeper, not handling.
    const isHandling = moved.length - lying.length <= moved.length * HANDLING_SHARE;
    const judged = isHandling ? lying : moved;
    const bumpsAllowed = Math.max(BUMPS_AT_LEAST, judged.length * BUMP_SHARE);
    return judged.filter(Boolean).length <= bumpsAllowed;
};

import { useId } from "react";

import { DOUBLE_TAP } from "@/timings";

const SAME_SPOT = 24;

let last = {};

// A browser counts clicks itself. A screen reader's press has no spot, and never matches.
const isSecondTap = ({ detail, timestamp, pageX, pageY }) =>
    detail === 2 ||
    (Math.abs(timestamp - last.timestamp) < DOUBLE_TAP &&
        Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_SPOT);

const isMeantFor = (control, tap = {}) => {
    if (control !== last.control && isSecondTap(tap)) return false;
    last = { control, timestamp: tap.timestamp, pageX: tap.pageX, pageY: tap.pageY };
    return true;
};

/**
 * Wraps a control's `onPress`, so that a double tap does not also press what its first half
 * uncovered. Go to bed lies beneath Stop, and an alarm's switch beneath Snooze.
 */
export const useTap = (onPress) => {
    const control = useId();
    return (event) => {
        if (isMeantFor(control, event?.nativeEvent)) return onPress?.(event);
    };
};

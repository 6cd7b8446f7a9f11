import { useWindowDimensions } from "react-native";

const SHORT = 700;
const NARROW = 280;

/**
 * The window measured against the user's text size. A `short` one has no room for pictures,
 * and a `narrow` one none for ornament beside the words.
 */
export const useRoom = () => {
    const { width, height, fontScale } = useWindowDimensions();
    return { short: height / fontScale < SHORT, narrow: width / fontScale < NARROW };
};

import { G, Path } from "react-native-svg";

// Dots step through these heights, so that equal nights do not hide each other.
const ROWS = [0, -8, 8, -4, 4];

/** Nights' midpoints as dots around the height `y`, with a bar at the `usual` one. */
const MidpointLane = ({ dots, usual, y, color, usualColor = color }) => (
    <G strokeLinecap="round">
        <Path
            d={dots
                .map((x, index) => `M${x} ${y + ROWS[index % ROWS.length]}h0.01`)
                .join("")}
            stroke={color}
            strokeWidth={6}
            opacity={0.75}
        />
        {usual !== null && (
            <Path d={`M${usual} ${y - 16}v32`} stroke={usualColor} strokeWidth={3} />
        )}
    </G>
);

export default MidpointLane;

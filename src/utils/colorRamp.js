import { clamp, linearScale } from "./numbers";

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

const mix = (from, to, share) => {
    const ends = channelsOf(to);
    const mixed = channelsOf(from).map((start, n) =>
        Math.round(start + (ends[n] - start) * share)
    );
    return `#${mixed.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
};

/** The gradient at a position between stops of `[position, ["#rrggbb", …]]`, in order. */
export const gradientAt = (stops, position) => {
    const within = clamp(position, stops[0][0], stops.at(-1)[0]);
    const next = stops.findIndex(([at], index) => index > 0 && at >= within);
    const [[low, from], [high, to]] = stops.slice(next - 1, next + 1);
    const share = linearScale([low, high], [0, 1])(within);
    return from.map((color, n) => mix(color, to[n], share));
};

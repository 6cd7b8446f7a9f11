// Every icon is one drawing, on a 1024 grid: a sun rising in a window, over its sill.
const SUN = "#FFC46B";
const NIGHT = "#0B1026";
const SILL = "#FFF3DE";

const WINDOW = "M272 752V424a240 240 0 0 1 480 0v328Z";

const gradient = (id, stops) =>
    `<linearGradient id="${id}" x2="0" y2="1">${stops
        .map(([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`)
        .join("")}</linearGradient>`;

const DEFINITIONS = `<defs>
    ${gradient("wall", [
        [0, NIGHT],
        [1, "#1C1D4A"]
    ])}
    ${gradient("sky", [
        [0, "#34399A"],
        [0.34, "#7A4AA6"],
        [0.62, "#DC6479"],
        [1, "#FF9545"]
    ])}
    ${gradient("sun", [
        [0, "#FFF6D6"],
        [0.6, SUN]
    ])}
    <radialGradient id="glow">
        <stop offset="0.35" stop-color="${SUN}" stop-opacity="0.5"/>
        <stop offset="1" stop-color="${SUN}" stop-opacity="0"/>
    </radialGradient>
    <clipPath id="pane"><path d="${WINDOW}"/></clipPath>
</defs>`;

const sill = (fill) =>
    `<rect x="196" y="776" width="632" height="64" rx="32" fill="${fill}"/>`;

const rays = (color, { from, to, width, angles }) =>
    angles
        .map(
            (angle) => `<path d="M512 ${716 - from}V${716 - to}" stroke="${color}"
                stroke-width="${width}" stroke-linecap="round"
                transform="rotate(${angle} 512 716)"/>`
        )
        .join("");

const DAWN = `<g clip-path="url(#pane)">
    <path d="${WINDOW}" fill="url(#sky)"/>
    <circle cx="512" cy="716" r="340" fill="url(#glow)"/>
    <circle cx="512" cy="716" r="140" fill="url(#sun)"/>
    ${rays("#FFE6AE", { from: 188, to: 246, width: 24, angles: [-52, -26, 0, 26, 52] })}
</g>${sill(SILL)}`;

// Android tints these itself and reads only their shape, so the sky is left out.
const SILHOUETTE = `<g transform="translate(0 -108)">
    <circle cx="512" cy="716" r="168" fill="#FFF" clip-path="url(#pane)"/>
    ${rays("#FFF", { from: 244, to: 324, width: 56, angles: [-68, -34, 0, 34, 68] })}
    ${sill("#FFF")}
</g>`;

const wall = (radius = 0) =>
    `<rect width="1024" height="1024" rx="${radius}" fill="url(#wall)"/>`;

const scaled = (scale, shapes) =>
    `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${shapes}</g>`;

const icon = (size, shapes) => ({
    size,
    svg: `<svg viewBox="0 0 1024 1024" display="block">${DEFINITIONS}${shapes}</svg>`
});

// A launcher may crop an adaptive icon to a circle of 66 in 108 parts.
const ADAPTIVE_SCALE = 0.64;

export const ICONS = {
    icon: icon(1024, wall() + scaled(1.08, DAWN)),
    "adaptive-foreground": icon(1024, scaled(ADAPTIVE_SCALE, DAWN)),
    "adaptive-monochrome": icon(1024, scaled(ADAPTIVE_SCALE, SILHOUETTE)),
    notification: icon(96, scaled(1.35, SILHOUETTE)),
    splash: icon(1024, DAWN),
    favicon: icon(96, wall(224) + scaled(1.2, DAWN))
};

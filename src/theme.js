export const colors = {
    text: "rgba(255, 255, 255, 0.9)",
    muted: "rgba(255, 255, 255, 0.8)",
    hint: "rgba(255, 255, 255, 0.62)",
    accent: "#FFC46B",
    accentSoft: "rgba(255, 196, 107, 0.16)",
    onAccent: "#2A1600",
    danger: "#FFB8AD",

    night: "#0B1026",
    pane: "rgba(6, 9, 26, 0.46)",
    sheet: "#171C38",
    scrim: "rgba(0, 0, 0, 0.7)",
    fill: "rgba(255, 255, 255, 0.1)",
    line: "rgba(255, 255, 255, 0.12)",
    outline: "rgba(255, 255, 255, 0.45)",

    // The Night screen. Ember is as dim as AA contrast on black allows.
    black: "#000000",
    ember: "#B3742B",

    sleep: "#A9CBFF",
    gap: "rgba(255, 255, 255, 0.24)",
    solarNight: "#4A4FB5",
    sunset: "#F59BB4",
    daylight: "#2F5C9E",

    sounds: { snore: "#F59BB4", talk: "#7FDCC8", noise: "#C9CFE6" },
    stages: { awake: "#FFC46B", rem: "#D5A6F5", light: "#8FBAFF", deep: "#6079F2" }
};

export const fonts = { regular: "Roboto-Regular", medium: "Roboto-Medium" };

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
    hero: { ...face(fonts.medium, 60, 68), letterSpacing: -1 },
    display: { ...face(fonts.medium, 45, 52), letterSpacing: -0.5 },
    title: face(fonts.medium, 28, 34),
    heading: face(fonts.medium, 20, 26),
    label: face(fonts.medium, 16, 22),
    body: face(fonts.regular, 16, 23),
    caption: face(fonts.medium, 13, 18)
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const radius = { control: 14, pane: 22, round: 999 };

/** The smallest thing that a thumb can hit. */
export const TARGET = 44;

/** Content is a centred column on wide screens. */
export const column = { width: "100%", maxWidth: 600, alignSelf: "center" };

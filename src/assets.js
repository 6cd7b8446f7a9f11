/** The bundled tones by sound id. `scripts/tones` makes the files. */
export const TONES = {
    daybreak: require("../assets/tones/daybreak.wav"),
    chimes: require("../assets/tones/chimes.wav"),
    marimba: require("../assets/tones/marimba.wav"),
    birdsong: require("../assets/tones/birdsong.wav"),
    harbour: require("../assets/tones/harbour.wav"),
    bugle: require("../assets/tones/bugle.wav"),
    drift: require("../assets/tones/drift.wav")
};

const SEMITONES = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };

/** "F#5" to hertz, in equal temperament. */
export const hzOf = (name) => {
    const [, letter, sharp, octave] = /^([A-G])(#?)(\d)$/.exec(name);
    return 440 * 2 ** (octave - 4 + (SEMITONES[letter] + sharp.length) / 12);
};

/**
 * Reads a line of music into notes `{ voice, hz, at, seconds, level }`. Each word lasts one
 * `step` of seconds: a pitch, a chord joined by "+", "-" to hold or "." to rest. Bar lines
 * are only for the reader.
 */
export const part = ({ voice, step, level = 1, from = 0 }, line) => {
    const words = line.split(/[\s|]+/).filter(Boolean);
    return words.flatMap((word, index) => {
        if (word === "-" || word === ".") return [];
        let steps = 1;
        while (words[index + steps] === "-") steps++;
        return word.split("+").map((name) => ({
            voice,
            hz: hzOf(name),
            at: from + index * step,
            seconds: steps * step,
            level
        }));
    });
};

// A score is `(random) => { seconds, room, notes }`; `room` is how much it echoes.
import { range } from "@/utils/numbers";

import { hzOf, part } from "./notation";
import { bell, brass, celesta, chime, harp, pad, whistle, woodenBar } from "./voices";

/** A slow tune that climbs over harp arpeggios. */
const daybreak = () => ({
    seconds: 24,
    room: 0.3,
    notes: [
        ...part(
            { voice: harp, step: 0.36, level: 0.5 },
            `D4 A4 D5 F#5 A5 F#5 D5 A4 | E4 A4 C#5 E5 A5 E5 C#5 A4
             F#4 B4 D5 F#5 B5 F#5 D5 B4 | G4 B4 D5 G5 A5 G5 D5 B4
             F#4 A4 D5 F#5 A5 F#5 D5 A4 | G4 B4 D5 G5 B5 G5 D5 B4
             A4 D5 E5 A5 A4 C#5 E5 A5 | D4 A4 D5 F#5 A5 D6 F#6 A6`
        ),
        ...part(
            { voice: celesta, step: 0.36, level: 0.8 },
            `F#5 - - A5 D6 - - - | C#6 - - A5 E6 - - - | D6 - - B5 F#6 - E6 D6
             B5 - - - D6 - B5 - | A5 - - D6 F#6 - - - | G6 - F#6 - D6 - B5 D6
             E6 - - - C#6 - E6 - | D6`
        )
    ]
});

/** Wind chimes on a pentatonic scale, so that no two can clash. */
const chimes = (random) => {
    const tubes = ["G5", "A5", "C6", "D6", "E6", "G6", "A6"].map(hzOf);
    let tube = 0;
    const notes = range(0, 35).map((strike) => {
        tube = (tube + 1 + Math.floor(random() * (tubes.length - 1))) % tubes.length;
        const at = strike && strike * 0.66 + (random() - 0.5) * 0.45;
        return { voice: chime, hz: tubes[tube], at, level: 0.7 + 0.3 * random() };
    });
    return { seconds: 24, room: 0.35, notes };
};

/** A skipping, syncopated figure. */
const marimba = () => {
    const step = 0.175;
    const tune = `E5 G5 . C6 . G5 E6 . | D6 C6 . G5 . E5 G5 . | E5 A5 . C6 . A5 E6 .
        D6 C6 . A5 . E5 A5 . | F5 A5 . C6 . A5 F6 . | E6 C6 . A5 . C6 E6 .
        D6 B5 . G5 . B5 D6 G6 | E6 . D6 . C6 . G5+C6 . |`;
    const bass = `C5 . . G4 . . C5 . | C5 . . G4 . . B4 . | A4 . . E4 . . A4 .
        A4 . . C5 . . G4 . | F4 . . C5 . . A4 . | F4 . . C5 . . A4 .
        G4 . . D5 . . B4 . | C5 . G4 . C5 . E5 . |`;
    return {
        seconds: 128 * step + 0.35,
        room: 0.18,
        notes: [
            ...part({ voice: woodenBar, step }, tune.repeat(2)),
            ...part({ voice: woodenBar, step, level: 0.55 }, bass.repeat(2))
        ]
    };
};

const BIRD_CALLS = [
    [whistle(3), 0.13, "A6 - . D7 B6 . E7 - - . D7"],
    [whistle(-7), 0.045, "G7 . ".repeat(7) + "E7 . ".repeat(8)],
    [whistle(-1.5), 0.11, "F#7 . D7 - . ".repeat(3)],
    [whistle(2, 0.7), 0.15, "B6 - D7 . A6 - B6 F#7 - -"],
    [whistle(8), 0.075, "D7 - . . D7 - . . E7 . E7 . E7 . F#7 . G7 - -"]
];

/** A near bird and a far one answer each other over a quiet chord. */
const birdsong = (random) => {
    const sing = (call, from, level) => {
        const [voice, step, line] = BIRD_CALLS[call % BIRD_CALLS.length];
        const pitch = 0.9 + 0.2 * random();
        return part({ voice, step, from, level }, line).map((note) => ({
            ...note,
            hz: note.hz * pitch,
            level: level * (0.75 + 0.25 * random())
        }));
    };
    return {
        seconds: 24,
        room: 0.25,
        notes: [
            ...range(0, 12).flatMap((turn) => sing(turn, turn * 2, 1)),
            ...range(0, 11).flatMap((turn) =>
                sing(turn * 2 + 3, turn * 2 + 1 + random() * 0.4, 0.35)
            ),
            ...part(
                { voice: pad, step: 6, level: 0.09 },
                "D5+F#5+A5 D5+G5+B5 E5+A5+C#6 D5+F#5+A5"
            )
        ]
    };
};

/** A ship's bell, struck in pairs, and a peal from the shore. */
const harbour = () => ({
    seconds: 24,
    room: 0.3,
    notes: part(
        { voice: bell, step: 0.245 },
        `E6 E6 . . E6 E6 . . | E6 C#6 B5 G#5 F#5 E5 B5 .
         B5 B5 . . B5 B5 . . | C#6 E6 G#5 B5 F#5 B5 E5+E6 . |`.repeat(3)
    )
});

/** A brisk call on a bugle's five open notes, for heavy sleepers. */
const bugle = () => {
    const call = `C5 - C5 C5 E5 - C5 - G5 - - - E5 - . . | G4 - G4 G4 C5 - G4 - E5 - - - C5 - . .
        C5 E5 G5 - C5 E5 G5 - C6 - G5 - E5 - G5 - |`;
    return {
        seconds: 24.2,
        room: 0.16,
        notes: part(
            { voice: brass, step: 0.125 },
            `${call} E5 - C5 C5 G4 - E5 - C5 - - - - - . .
             ${call} E5 - G5 G5 E5 - C5 - G5 - - - - - . .
             ${call} G5 - G5 G5 E5 - G5 - C6 - - - - - . .`
        )
    };
};

/** Three slow chords, each as long as a calm breath. */
const drift = () => ({
    seconds: 28,
    room: 0.2,
    notes: ["F4+A4+C5+E5", "D4+A4+D5+F5", "E4+G4+C5+D5"].flatMap((chord, index) =>
        part({ voice: pad, step: 11, from: index * 8.5 }, chord)
    )
});

export const SCORES = { daybreak, chimes, marimba, birdsong, harbour, bugle, drift };

import { SOUND_TYPES } from "@/utils/model/night";
import { sum } from "@/utils/numbers";
import { INPUT_FEATURES } from "@/utils/sound/features";
import { finish } from "@/utils/sound/jobs";
import { embed, score } from "@/utils/sound/network";

import { createExampleSource } from "./examples";
import { addGradients } from "./gradients";

/** Convolutions as `[width, stride, units]`. Unlike networks make unlike mistakes. */
export const SHAPES = [
    [
        [2, 2, 24],
        [4, 2, 32],
        [3, 2, 32],
        [3, 1, 32]
    ],
    [
        [1, 1, 20],
        [4, 3, 32],
        [3, 2, 32],
        [4, 1, 40]
    ]
];

const STEPS = 2500;
const WARM_UP_STEPS = 100;
const BATCH_SIZE = 16;
const LEARNING_RATE = 0.004;
const WEIGHT_DECAY = 0.1;
const SUBTYPE_WEIGHT = 0.5;
const DOUBT = 0.05;

// The types' scores fill the head's first block of four units, and the subtypes' follow.
export const TYPE_UNITS = 4;

const createLayer = (span, units, step, chance) => ({
    weights: Float32Array.from(
        { length: span * units },
        () => chance.noise() / Math.sqrt(span)
    ),
    biases: new Float32Array(units),
    step,
    slopes: { weights: new Float32Array(span * units), biases: new Float32Array(units) }
});

export const createNetwork = (shape, subtypeCount, chance) => {
    let channels = INPUT_FEATURES;
    const convolutions = shape.map(([width, stride, units]) => {
        const layer = createLayer(width * channels, units, stride * channels, chance);
        channels = units;
        return layer;
    });
    const outputs = TYPE_UNITS + 4 * Math.ceil(subtypeCount / 4);
    return { convolutions, head: createLayer(2 * channels, outputs, 0, chance) };
};

/** AdamW. Returns a function that moves `values` down their `slopes`, and clears those. */
const createOptimiser = (values, slopes, decay) => {
    const means = new Float64Array(values.length);
    const squares = new Float64Array(values.length);
    return (rate, step) => {
        const correction = Math.sqrt(1 - 0.99 ** step) / (1 - 0.9 ** step);
        for (let i = 0; i < values.length; i++) {
            means[i] += 0.1 * (slopes[i] - means[i]);
            squares[i] += 0.01 * (slopes[i] * slopes[i] - squares[i]);
            const move = (correction * means[i]) / (Math.sqrt(squares[i]) + 1e-6);
            values[i] -= rate * (move + decay * values[i]);
        }
        slopes.fill(0);
    };
};

const softmax = (scores) => {
    const top = Math.max(...scores);
    const odds = scores.map((value) => Math.exp(value - top));
    const total = sum(odds);
    return odds.map((value) => value / total);
};

/** The slope of the cross-entropy, against a target that leaves a little doubt. */
const errorsOf = (scores, right) =>
    softmax(scores).map(
        (belief, i) => belief - DOUBT / scores.length - (i === right ? 1 - DOUBT : 0)
    );

/**
 * Trains one network. It also has to name each clip's subtype (a cough, a dog, rain),
 * which teaches it more about sound than three labels can.
 */
export const fitNetwork = (shape, clips, chance, steps = STEPS) => {
    const subtypes = [...new Set(clips.map(({ subtype }) => subtype))];
    const network = createNetwork(shape, subtypes.length, chance);
    const optimisers = [...network.convolutions, network.head].flatMap(
        ({ weights, biases, slopes }) => [
            createOptimiser(weights, slopes.weights, WEIGHT_DECAY),
            createOptimiser(biases, slopes.biases, 0)
        ]
    );
    const nextExample = createExampleSource(clips, chance);

    const learnFrom = ({ clip, input }) => {
        const pass = finish(embed(network.convolutions, input));
        const scores = score(network.head, pass.pooled);
        const errors = new Float32Array(scores.length);
        errors.set(
            errorsOf(scores.slice(0, SOUND_TYPES.length), SOUND_TYPES.indexOf(clip.label))
        );
        const subtypeErrors = errorsOf(
            scores.slice(TYPE_UNITS, TYPE_UNITS + subtypes.length),
            subtypes.indexOf(clip.subtype)
        );
        errors.set(
            subtypeErrors.map((error) => SUBTYPE_WEIGHT * error),
            TYPE_UNITS
        );
        addGradients(network, input, pass, errors);
    };

    for (let step = 1; step <= steps; step++) {
        for (let i = 0; i < BATCH_SIZE; i++) learnFrom(nextExample());
        const rate = LEARNING_RATE * Math.min(step / WARM_UP_STEPS, 1 - step / steps);
        optimisers.forEach((optimise) => optimise(rate, step));
    }
    return network;
};

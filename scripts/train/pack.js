import { TYPE_UNITS } from "./fit";

const short = (value) => Number(value.toPrecision(4));

const packLayer = ({ weights, biases, step }) => {
    const scale = short(
        weights.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / 127
    );
    const bytes = Uint8Array.from(weights, (weight) => 128 + Math.round(weight / scale));
    return {
        step,
        scale,
        biases: Array.from(biases, short),
        weights: Buffer.from(bytes).toString("base64")
    };
};

/** A network as the app stores it: a byte a weight, and without the subtypes' scores. */
export const packNetwork = ({ convolutions, head: { weights, biases, step } }) => ({
    convolutions: convolutions.map(packLayer),
    head: packLayer({
        weights: weights.subarray(0, (TYPE_UNITS * weights.length) / biases.length),
        biases: biases.subarray(0, TYPE_UNITS),
        step
    })
});

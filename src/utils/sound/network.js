const PRODUCTS_PER_STEP = 16_000;

/** Writes one row of a layer's output. Four units at once share each read of the input. */
const applyAt = ({ weights, biases }, input, from, output, to) => {
    const units = biases.length;
    const span = weights.length / units;
    for (let unit = 0, at = 0; unit < units; unit += 4) {
        let a = biases[unit];
        let b = biases[unit + 1];
        let c = biases[unit + 2];
        let d = biases[unit + 3];
        for (let i = from, end = from + span; i < end; i++, at += 4) {
            const value = input[i];
            a += value * weights[at];
            b += value * weights[at + 1];
            c += value * weights[at + 2];
            d += value * weights[at + 3];
        }
        output[to + unit] = a;
        output[to + unit + 1] = b;
        output[to + unit + 2] = c;
        output[to + unit + 3] = d;
    }
};

const rectify = (values, from, to) => {
    for (let i = from; i < to; i++) if (values[i] < 0) values[i] = 0;
};

/** Slides a layer along the rows of its input, `step` values at a time. */
function* convolve(layer, input) {
    const { weights, biases, step } = layer;
    const units = biases.length;
    const rows = Math.floor((input.length - weights.length / units) / step) + 1;
    const rowsPerStep = Math.ceil(PRODUCTS_PER_STEP / weights.length);
    const output = new Float32Array(rows * units);
    for (let row = 0; row < rows; row++) {
        applyAt(layer, input, row * step, output, row * units);
        rectify(output, row * units, (row + 1) * units);
        if (row % rowsPerStep === 0) yield;
    }
    return output;
}

/** Each unit's mean over time, then each unit's peak. */
const pool = (rows, units) => {
    const pooled = new Float32Array(2 * units);
    const share = units / rows.length;
    for (let i = 0; i < rows.length; i++) {
        const unit = i % units;
        pooled[unit] += rows[i] * share;
        if (rows[i] > pooled[units + unit]) pooled[units + unit] = rows[i];
    }
    return pooled;
};

/**
 * A job that runs the convolutions over time. Gives what each of them put out, which
 * training needs, and `pooled`: the whole sound as one row.
 */
export function* embed(convolutions, input) {
    const outputs = [];
    let rows = input;
    for (const layer of convolutions) {
        rows = yield* convolve(layer, rows);
        outputs.push(rows);
    }
    const units = convolutions[convolutions.length - 1].biases.length;
    return { outputs, pooled: pool(rows, units) };
}

/** The last layer's score for each class. */
export const score = (head, pooled) => {
    const scores = new Array(head.biases.length).fill(0);
    applyAt(head, pooled, 0, scores, 0);
    return scores;
};

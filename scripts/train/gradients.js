/**
 * Adds one layer's share of the blame to its `slopes`, and to `inputBlame` if there is a
 * layer before it. Weights lie as the network reads them: in blocks of four units.
 */
const blameLayer = ({ weights, biases, step, slopes }, input, blame, inputBlame) => {
    const units = biases.length;
    const span = weights.length / units;
    const weightSlopes = slopes.weights;
    for (let out = 0; out < blame.length; out += 4) {
        const a = blame[out];
        const b = blame[out + 1];
        const c = blame[out + 2];
        const d = blame[out + 3];
        if (a === 0 && b === 0 && c === 0 && d === 0) continue;
        const unit = out % units;
        const from = Math.floor(out / units) * step;
        const end = from + span;
        for (let i = 0; i < 4; i++) slopes.biases[unit + i] += blame[out + i];
        for (let i = from, at = unit * span; i < end; i++, at += 4) {
            const value = input[i];
            weightSlopes[at] += a * value;
            weightSlopes[at + 1] += b * value;
            weightSlopes[at + 2] += c * value;
            weightSlopes[at + 3] += d * value;
        }
        if (!inputBlame) continue;
        for (let i = from, at = unit * span; i < end; i++, at += 4) {
            inputBlame[i] +=
                a * weights[at] +
                b * weights[at + 1] +
                c * weights[at + 2] +
                d * weights[at + 3];
        }
    }
    // A unit that was cut off at zero had no say.
    for (let i = 0; inputBlame && i < input.length; i++)
        if (input[i] === 0) inputBlame[i] = 0;
    return inputBlame;
};

/** A mean's blame is shared by all its rows, and a peak's goes to the row that made it. */
const blamePool = (rows, pooled, pooledBlame) => {
    const units = pooled.length / 2;
    const blame = new Float32Array(rows.length);
    for (let i = 0; i < rows.length; i++) {
        if (rows[i] === 0) continue;
        const unit = i % units;
        blame[i] = (pooledBlame[unit] * units) / rows.length;
        if (rows[i] === pooled[units + unit]) blame[i] += pooledBlame[units + unit];
    }
    return blame;
};

/** Backpropagation: adds the gradient for one example to every layer's `slopes`. */
export const addGradients = (
    { convolutions, head },
    input,
    { outputs, pooled },
    errors
) => {
    const pooledBlame = blameLayer(head, pooled, errors, new Float32Array(pooled.length));
    let blame = blamePool(outputs.at(-1), pooled, pooledBlame);
    for (let i = convolutions.length - 1; i > 0; i--) {
        const before = outputs[i - 1];
        blame = blameLayer(
            convolutions[i],
            before,
            blame,
            new Float32Array(before.length)
        );
    }
    blameLayer(convolutions[0], input, blame, null);
};

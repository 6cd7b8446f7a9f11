import packedNetworks from "../../../assets/classifier/weights.json";

/** Weights are stored as one byte each, in base64, with a scale for the layer. */
const unpackLayer = ({ weights, scale, biases, step }) => {
    const bytes = atob(weights);
    const unpacked = new Float32Array(bytes.length);
    for (let i = 0; i < bytes.length; i++)
        unpacked[i] = (bytes.charCodeAt(i) - 128) * scale;
    return { weights: unpacked, biases: Float32Array.from(biases), step };
};

export const unpackNetwork = ({ convolutions, head }) => ({
    convolutions: convolutions.map(unpackLayer),
    head: unpackLayer(head)
});

let trained;

/** The networks that ship with the app, unpacked when they are first needed. */
export const trainedNetworks = () => (trained ??= packedNetworks.map(unpackNetwork));

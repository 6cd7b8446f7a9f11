import { roundPlace } from "./coordinates";
import { parseAngle, tidyAngles } from "./parseAngle";

const MAX_LENGTH = 100;
const AXES = ["lat", "lon"];
const MAX_DEGREES = { lat: 90, lon: 180 };
// "51, 51" may be one decimal and "51 30" degrees and minutes, as well as a pair.
const TWO_WHOLE_NUMBERS = /^[+-]?\d+ ?,? \d+$/;

/** Every way to read a text as two angles. */
const splitsOf = (text) =>
    [...text.matchAll(/ ?[,;/] ?| /g)]
        .map(({ 0: gap, index }) =>
            [text.slice(0, index), text.slice(index + gap.length)].map(parseAngle)
        )
        .filter(([first, second]) => first && second);

/** One field: an angle, `{ pair }` of angles, or `{ error }`. */
const readField = (typed) => {
    if (typed.length > MAX_LENGTH) return { error: "tooLong" };
    const text = tidyAngles(typed);
    if (!text) return { error: "empty" };
    const single = parseAngle(text);
    if (single) return single;

    const splits = splitsOf(text);
    if (!splits.length) return { error: "notNumber" };
    if (splits.length > 1 || TWO_WHOLE_NUMBERS.test(text)) return { error: "ambiguous" };
    const [first, second] = splits[0];
    const swapped = first.axis === "lon" && second.axis === "lat";
    return { pair: swapped ? { lat: second, lon: first } : { lat: first, lon: second } };
};

const errorOf = (angle, axis) => {
    if (angle.error) return angle.error;
    if (angle.axis && angle.axis !== axis) return `${axis}Letter`;
    return Math.abs(angle.degrees) > MAX_DEGREES[axis] ? `${axis}Range` : null;
};

/**
 * Reads the `{ lat, lon }` texts of a form; a pair pasted into either field stands for
 * both. Gives `{ place }`, rounded, or `{ errors }` with a code for each faulty field.
 */
export const parseCoordinates = (typed) => {
    const fields = { lat: readField(typed.lat), lon: readField(typed.lon) };
    const pairedIn = AXES.find((axis) => fields[axis].pair);
    const angles = pairedIn ? fields[pairedIn].pair : fields;

    const errors = {};
    for (const axis of AXES) {
        const error = errorOf(angles[axis], axis);
        if (error) errors[pairedIn ?? axis] ??= error;
    }
    return Object.keys(errors).length
        ? { errors }
        : { place: roundPlace({ lat: angles.lat.degrees, lon: angles.lon.degrees }) };
};

import { median, range } from "@/utils/numbers";

const READINGS = 11;

/**
 * The room's own power in each band: the median of the latest readings, and never under
 * `floor`. A passing sound leaves it alone, and a lasting one becomes part of it.
 */
export const createBaseline = (bandCount, floor) => {
    const history = range(0, bandCount).map(() => new Float64Array(READINGS));
    const usual = new Float64Array(bandCount);
    let count = 0;

    const add = (powers) => {
        const slot = count++ % READINGS;
        history.forEach((readings, band) => {
            readings[slot] = powers[band];
            usual[band] = Math.max(floor, median(readings.subarray(0, count)));
        });
    };

    /** How many times its usual power the band that stands out most has. */
    const rise = (powers) => {
        let most = 0;
        for (let band = 0; band < bandCount; band++) {
            const ratio = powers[band] / usual[band];
            if (ratio > most) most = ratio;
        }
        return most;
    };

    const allRoseBy = (powers, ratio) =>
        powers.every((power, band) => power > ratio * usual[band]);

    return { add, rise, allRoseBy };
};

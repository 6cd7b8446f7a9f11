import { colors } from "@/theme";
import { range, sum } from "@/utils/numbers";
import { skyColors } from "@/utils/sun/skyColors";

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
const linear = (value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
const luminance = (rgb) =>
    sum([0.2126, 0.7152, 0.0722].map((weight, n) => weight * linear(rgb[n])));
const contrast = (text, sky) => (luminance(text) + 0.05) / (luminance(sky) + 0.05);

test("text keeps AA contrast on the sky at every altitude", () => {
    for (const sky of range(-90, 91).flatMap(skyColors).map(channels)) {
        const caption = sky.map((value) => 0.8 + 0.2 * value);
        expect(contrast(caption, sky)).toBeGreaterThanOrEqual(4.5);
        expect(contrast(channels(colors.accent), sky)).toBeGreaterThanOrEqual(4.5);
    }
});

test("the horizon is warm at sunrise, and blue by day and by night", () => {
    const warmth = (altitude) => {
        const [red, , blue] = channels(skyColors(altitude).at(-1));
        return Math.sign(red - blue);
    };
    expect([-40, 0, 40].map(warmth)).toEqual([-1, 1, -1]);
});

import { range } from "@/utils/numbers";
import { snoreTrend } from "@/utils/sound/snoreTrend";

import { seededRandom } from "../../support/random";

const TODAY = 20000;

const night = (minutes, tags = [], sounds = {}) => ({
    tags,
    summary: { durationMin: 480 },
    sounds: {
        heardSec: 28000,
        snoreSec: minutes * 60,
        snoreDb: minutes ? -40 : null,
        ...sounds
    }
});

const trendOf = (nights) =>
    snoreTrend(
        nights.map((main, index) => ({ day: TODAY - nights.length + 1 + index, main })),
        TODAY
    );

test("a night that was not heard is left out, and a quiet one counts as none", () => {
    const unheard = [{ ...night(0), sounds: null }, night(0, [], { heardSec: 600 })];

    expect(trendOf([night(30), ...unheard, night(0)]).averages).toEqual({
        count: 2,
        minutes: 15,
        db: -40
    });
});

test("a remedy that works shows as less snoring", () => {
    const treated = [10, 14, 12].map((minutes) => night(minutes, ["mouth guard"]));
    const { comparisons } = trendOf([
        ...treated,
        ...[50, 44, 56].map((minutes) => night(minutes))
    ]);

    expect(comparisons).toMatchObject([
        {
            tag: "mouth guard",
            withTag: { count: 3, minutes: 12 },
            withoutTag: { minutes: 50 },
            changeMin: -38
        }
    ]);
});

test("a tag needs three nights with and three without", () => {
    const nights = range(0, 10).map((index) =>
        night(index, index < 2 ? ["rare"] : ["usual"])
    );

    expect(trendOf(nights).comparisons).toEqual([]);
});

test("a tag that does nothing is called a difference about once in twenty", () => {
    const random = seededRandom(1);
    const claims = range(0, 1000).filter(() => {
        const nights = range(0, 10).map((index) =>
            night(30 * (random() + random()), index < 4 ? ["tea"] : [])
        );
        return trendOf(nights).comparisons[0].changeMin !== null;
    });

    expect(claims.length).toBeGreaterThan(25);
    expect(claims.length).toBeLessThan(75);
});

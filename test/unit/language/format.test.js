import { createI18n } from "@/locales";
import { createFormat } from "@/utils/language/format";
import { chooseLanguage } from "@/utils/language/languages";
import { dateToDay } from "@/utils/time/calendar";

const MIDSUMMER = dateToDay("2027-06-21");

const formatFor = (deviceTag, hour12 = false) => {
    const language = chooseLanguage([deviceTag]);
    const region = { language, deviceTag, hour12, zone: "Europe/Oslo" };
    return createFormat(createI18n(language).t, region);
};

test("the first device language that the app speaks is chosen", () => {
    expect(chooseLanguage(["", "nb-NO", "de-CH", "en"])).toBe("de");
    expect(chooseLanguage(["zh-Hans-SG"])).toBe("zh-CN");
    expect(chooseLanguage(["pt-PT"])).toBe("pt-BR");
    expect(chooseLanguage(["fi"])).toBe("en");
});

test("clock times follow the device's 12 or 24 hours", () => {
    expect([5, 725, 1439.6].map(formatFor("en-GB").clock)).toEqual([
        "00:05",
        "12:05",
        "00:00"
    ]);
    expect([5, 725].map(formatFor("en-US", true).clock)).toEqual([
        "12:05\u00a0AM",
        "12:05\u00a0PM"
    ]);
    expect(formatFor("ja", true).clock(425)).toBe("午前\u00a07:05");
});

test("an instant is shown in the zone asked for", () => {
    const noon = Date.parse("2027-06-21T12:00Z");
    expect(formatFor("en-GB").time(noon)).toBe("14:00");
    expect(formatFor("en-GB").time(noon, "Asia/Kathmandu")).toBe("17:45");
});

test.each([
    ["en-GB", "Mon 21 Jun", "Sunday"],
    ["en-US", "Mon, Jun 21", "Sunday"],
    ["de-DE", "Mo., 21. Juni", "Sonntag"],
    ["ja-JP", "6月21日(月)", "日曜日"]
])("dates in %s", (tag, date, sunday) => {
    expect(formatFor(tag).date(MIDSUMMER)).toBe(date);
    expect(formatFor(tag).weekday(0, "long")).toBe(sunday);
});

test("durations, numbers and sizes", () => {
    const format = formatFor("en-GB");
    expect([0, 59.6, 432].map(format.duration)).toEqual([
        "0\u00a0min",
        "1\u00a0h",
        "7\u00a0h 12\u00a0min"
    ]);
    expect(format.number(-12345.678, 1)).toBe("−12,345.7");
    expect(format.number(-0.01)).toBe("0");
    expect([4200, 2.5e6, 500e6].map(format.bytes)).toEqual(["4 kB", "2.5 MB", "500 MB"]);
});

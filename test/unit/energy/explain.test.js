import { createI18n } from "@/locales";
import {
    explainAlignment,
    explainRecovery,
    explainWakeQuality
} from "@/utils/energy/explain";
import { createFormat } from "@/utils/language/format";

import { IN_OSLO, NOWHERE, sleepOn } from "../../support/sleeps";

const { t } = createI18n();
const format = createFormat(t, { language: "en", zone: "UTC" });
const RANG = "2027-01-12T07:00:00Z";

const say = (explain, night) => explain(night, t, format).replace(/\s/g, " ");
const nightWith = (fields) => sleepOn("2027-01-12", "22:00-07:00", fields);

test.each([
    ["2026-12-21", "23:00-07:00", IN_OSLO, "All of your 8 h in bed fell within"],
    ["2027-06-21", "23:00-07:00", IN_OSLO, "3 h 10 min of your 8 h in bed fell within"],
    ["2027-06-21", "09:00-16:00", IN_OSLO, "None of your 7 h in bed fell within"],
    ["2027-06-21", "23:00-07:00", NOWHERE, "saved without a place"]
])("alignment on %s, %s", (date, times, place, words) => {
    expect(say(explainAlignment, sleepOn(date, times, place))).toContain(words);
});

test.each([
    [510, 0, "8 h 30 min of unbroken sleep earned full marks."],
    [472, 0, "Sleeping 7 h 52 min instead of 8 h cost 1 point."],
    [480, 1, "You slept 8 h, but 1 awakening cost 4 points."],
    [360, 20, "20 awakenings cost 40 points, and sleeping 6 h instead of 8 h cost 15."],
    [null, null, "rests on its length alone: 9 h against 8 h."]
])("recovery of %s min with %s awakenings", (asleepMin, awakenings, words) => {
    expect(
        say(explainRecovery, nightWith({ summary: { asleepMin, awakenings } }))
    ).toContain(words);
});

test.each([
    [0, "light", "You stopped the alarm without a snooze."],
    [2, "light", "2 snoozes cost 40 points."],
    [0, "deep", "deep sleep, which cost 30 points."],
    [1, "deep", "1 snooze cost 20 points, and waking from deep sleep cost 30."]
])("wake quality after %i snoozes from %s sleep", (snoozes, stageAtAlarm, words) => {
    const night = nightWith({ actualWake: RANG, snoozes, summary: { stageAtAlarm } });
    expect(say(explainWakeQuality, night)).toContain(words);
});

test("an absent wake quality says why", () => {
    expect(say(explainWakeQuality, nightWith({ firstRingAt: RANG }))).toContain(
        "never stopped"
    );
    expect(say(explainWakeQuality, nightWith({}))).toContain("No alarm ended this night");
});

import * as v from "valibot";

import { NOTE_MAX, Sounds, TAG_MAX } from "@/utils/model/night";
import { assembleNight } from "@/utils/sleep/assembleNight";
import { minutesInBed } from "@/utils/sleep/sleepWindow";
import { offeredTags } from "@/utils/sleep/tags";
import { DAY, SECOND, toIso } from "@/utils/time/units";
import { offsetAt } from "@/utils/time/zone";

import { UNREADABLE_LETTER } from "./fileText";
import { ownNight } from "./ownNight";
import { Refusal, quoted } from "./refusal";

const TAGS_MAX = 50;
const BUILT_IN_TAGS = new Set(offeredTags([]));
const NO_SOUNDS = v.getDefaults(Sounds);

const asBuiltIn = (tag) =>
    BUILT_IN_TAGS.has(tag.toLowerCase()) ? tag.toLowerCase() : tag;

/** A night slept abroad, or left running for days, is not held against the sun at home. */
const placeOf = ({ start, end, zone }, { settings, zone: deviceZone }) => {
    const atHome = [deviceZone, settings.placeZone ?? deviceZone].some(
        (home) => offsetAt(start, home) === offsetAt(start, zone)
    );
    return atHome && end - start < 2 * DAY
        ? { lat: settings.lat, lon: settings.lon }
        : {};
};

/** A tag that is too long, or one too many, goes into the note. */
const wordsOf = ({ note = "", tags = [] }) => {
    const unique = [...new Set(tags.map(asBuiltIn))].filter(Boolean);
    const fits = (tag, index) => tag.length <= TAG_MAX && index < TAGS_MAX;
    const others = unique.filter((tag, index) => !fits(tag, index));
    return {
        note: [note, ...others].join("\n").trim(),
        tags: unique.filter(fits)
    };
};

const isGarbled = (text) => text.includes(UNREADABLE_LETTER);

/** A night is not stored with garbled words, since a second import could not mend them. */
const checkLetters = ({ note = "", tags = [] }) => {
    const garbled = (isGarbled(note) ? note.split(/\s/) : tags).find(isGarbled);
    if (garbled) throw new Refusal("notUtf8", quoted(garbled));
};

const measuresOf = ({ asleepMin = null, awakeMin, snoreSec = null }, span) => {
    const inBedMin = minutesInBed(span);
    const reported = awakeMin ? Math.max(0, inBedMin - awakeMin) : asleepMin;
    const listened = snoreSec !== null && snoreSec * SECOND <= span.end - span.start;
    return {
        reportedAsleepMin: reported === null ? null : Math.min(reported, inBedMin),
        sounds: listened ? { ...NO_SOUNDS, snoreSec } : null
    };
};

/** A record as `{ night, isShortened, isStripped }`. Other apps' nights get no stages. */
export const recordToNight = (record, { id, span }, phone) => {
    checkLetters(record);
    const { note, tags } = wordsOf(record);
    const fields = {
        id,
        origin: "imported",
        state: "done",
        start: toIso(span.start),
        end: toIso(span.end),
        zone: span.zone,
        note: note.slice(0, NOTE_MAX),
        tags,
        ...placeOf(span, phone),
        ...measuresOf(record, span)
    };
    const { night, isStripped } = record.own
        ? ownNight(fields, span, record.own)
        : { night: assembleNight(fields, span) };
    return { night, isStripped, isShortened: note.length > NOTE_MAX };
};

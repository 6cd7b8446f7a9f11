import { NOTE_MAX, TAG_MAX } from "@/utils/model/night";
import { finishNight } from "@/utils/sleep/finishNight";
import { offeredTags } from "@/utils/sleep/tags";
import { DAY, MINUTE, SECOND, toIso } from "@/utils/time/units";
import { offsetAt } from "@/utils/time/zone";

import { UNREADABLE_LETTER } from "./fileText";
import { withOwnFields } from "./ownFields";
import { Refusal, quoted } from "./refusal";

const TAGS_MAX = 50;
const BUILT_IN_TAGS = offeredTags([]);

const asBuiltIn = (tag) => BUILT_IN_TAGS.find((own) => own === tag.toLowerCase()) ?? tag;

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

/** A night is not stored with garbled words, since a second import could not mend them. */
const checkLetters = ({ note = "", tags = [] }) => {
    const garbled = [...note.split(/\s/), ...tags].find((word) =>
        word.includes(UNREADABLE_LETTER)
    );
    if (garbled) throw new Refusal("notUtf8", quoted(garbled));
};

const measuresOf = ({ asleepMin = null, awakeMin, snoreSec = null }, { start, end }) => {
    const inBedMin = Math.round((end - start) / MINUTE);
    const reported = awakeMin ? Math.max(0, inBedMin - awakeMin) : asleepMin;
    const listened = snoreSec !== null && snoreSec * SECOND <= end - start;
    return {
        reportedAsleepMin: reported === null ? null : Math.min(reported, inBedMin),
        sounds: listened ? { snoreSec } : null
    };
};

/** A record as `{ night, isShortened, isStripped }`. Other apps' nights get no stages. */
export const recordToNight = (record, { id, span }, phone) => {
    checkLetters(record);
    const { note, tags } = wordsOf(record);
    const { night } = finishNight({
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
    });
    return {
        ...(record.own ? withOwnFields(night, record.own) : { night }),
        isShortened: note.length > NOTE_MAX
    };
};

import { DAY, toMs } from "@/utils/time/units";

const GRACE = 7 * DAY;
const FREE_ALARMS = 1;

export const FREE_NIGHTS = 3;

/** All that Premium adds. Whatever is not here is free. */
export const PREMIUM_FEATURES = [
    "alarms",
    "history",
    "sounds",
    "energy",
    "chronotype",
    "smartWake",
    "ownTrack"
];

/**
 * A cached subscription holds for 7 days past its expiry, or past the last successful
 * check where the store gives no expiry. A lifetime unlock never lapses.
 */
export const isPremium = ({ premium, source, expiresAt, checkedAt }, now) =>
    premium && (source === "lifetime" || now <= toMs(expiresAt ?? checkedAt) + GRACE);

/** What a free user sees of `nights`, newest first. Naps and false starts push none out. */
export const freeNights = (nights) => {
    const oldest = nights
        .filter(({ kind, state }) => kind === "night" && state === "done")
        .slice(0, FREE_NIGHTS)
        .at(-1);
    return nights.slice(0, Math.max(FREE_NIGHTS, nights.indexOf(oldest) + 1));
};

/** "alarms" means adding one more classic alarm: those that exist always ring. */
export const canUse = (feature, { premium, alarmCount }) => {
    if (!PREMIUM_FEATURES.includes(feature))
        throw new RangeError(`No feature ${feature}`);
    return premium || (feature === "alarms" && alarmCount < FREE_ALARMS);
};

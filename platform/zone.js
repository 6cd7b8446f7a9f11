import { MINUTE } from "@/utils/time/units";
import { fixedZone, isZone } from "@/utils/time/zone";

const WALL_CLOCK = {
    day: "2-digit",
    month: "2-digit",
    year: "numeric",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23"
};

// Intl asks the system. Date is the last resort: on Hermes it keeps the zone of launch.
const offsetMinOf = (timeZone) => {
    const now = new Date();
    try {
        const text = now.toLocaleString("en-GB", { ...WALL_CLOCK, timeZone });
        const [day, month, year, hour, minute] = text.match(/\d+/g).map(Number);
        return Math.ceil((Date.UTC(year, month - 1, day, hour, minute) - now) / MINUTE);
    } catch {
        return -now.getTimezoneOffset();
    }
};

/** The system's zone, or its present offset if the name is newer than the app's data. */
export const usableZone = (name) => (isZone(name) ? name : fixedZone(offsetMinOf(name)));

import { POLAR_DAY, SVALBARD, member, sleeper } from "./people";
import { scene } from "./scene";
import { press, refuseReads, reload } from "./steps";

const path = "/energy";
const UNPLACED = [3, 4, 5].map((day) => ({
    start: `2026-11-0${day}T00:00:00Z`,
    end: `2026-11-0${day}T07:00:00Z`,
    origin: "manual",
    lat: null,
    lon: null
}));

export const energy = {
    locked: scene("common.premium.unlock", { path, nights: 3 }),
    "locked-empty": scene("energy.needs.title", { path }),
    empty: scene("energy.needs.title", member(0, path)),
    "3-nights": scene("energy.jetLag.needs", member(3, path)),
    "30-nights": scene("energy.regularity.definition", member(30, path)),
    "400-nights": scene(
        "energy.alignment.capped",
        member(400, path, { now: "2027-06-21T11:00:00Z" })
    ),
    polar: scene(
        "energy.alignment.fallback",
        sleeper(SVALBARD, { ...POLAR_DAY, premium: true, nights: 5, path })
    ),
    "no-place": scene("energy.alignment.noPlace", {
        premium: true,
        nights: UNPLACED,
        path
    }),
    unreadable: scene(
        "common.historyFailed.title",
        member(3, path),
        refuseReads("nights/"),
        reload
    ),
    "sleep-need": scene(
        "energy.bedtime.need",
        member(3, path),
        press("energy.bedtime.need")
    ),
    "free-days": scene(
        "energy.jetLag.freeDaysHint",
        member(3, path),
        press("energy.jetLag.freeDays")
    )
};

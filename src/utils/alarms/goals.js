import * as v from "valibot";

import { SOFT_TONE } from "@/utils/model/alarm";
import { Settings } from "@/utils/model/settings";

const EFFECTS = {
    gentle: { sunriseSoundId: SOFT_TONE, windDownMin: 20 },
    early: { sunriseOffsetMin: -30 },
    // It only offers wake limits, which stay off until the user sets them.
    consistent: {}
};

/** The settings that choosing a goal proposes. Keeping one's goal changes nothing. */
export const goalChanges = (goal, settings) => {
    if (settings.onboarded)
        return goal === settings.goal ? {} : { goal, ...EFFECTS[goal] };
    // A new user who goes back and chooses again leaves nothing of the first choice.
    const undone = Object.keys(EFFECTS[settings.goal]).map((field) => [
        field,
        v.getDefault(Settings.entries[field])
    ]);
    return { ...Object.fromEntries(undone), goal, ...EFFECTS[goal] };
};

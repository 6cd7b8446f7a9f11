import { SOFT_TONE } from "@/utils/model/alarm";

const EFFECTS = {
    gentle: { sunriseSoundId: SOFT_TONE, windDownMin: 20 },
    early: { sunriseOffsetMin: -30 },
    // It only offers wake limits, which stay off until the user sets them.
    consistent: {}
};

/** The settings that choosing a goal proposes. Keeping one's goal changes nothing. */
export const goalChanges = (goal, settings) =>
    settings.onboarded && goal === settings.goal ? {} : { goal, ...EFFECTS[goal] };

import { bedtimeProblems } from "@/utils/alarms/bedtimeProblems";

import { selectNextRing, selectPlanFailed } from "../selectors/alarmSelectors";
import { selectPermission } from "../selectors/deviceSelectors";
import { readPermissions } from "./deviceActions";

/** Resolves to what would stop the next alarm. What the phone cannot tell is left out. */
export const checkBedtime =
    () =>
    async (dispatch, getState, { battery, scheduler }) => {
        const soundId =
            selectNextRing(getState())?.soundId ?? getState().settings.sunriseSoundId;
        const [obstacles, charge] = await Promise.all([
            scheduler.findObstacles(soundId).catch(() => []),
            battery.read().catch(() => null),
            dispatch(readPermissions())
        ]);
        return bedtimeProblems({
            permission: selectPermission(getState(), "notifications"),
            planFailed: selectPlanFailed(getState()),
            obstacles,
            battery: charge
        });
    };

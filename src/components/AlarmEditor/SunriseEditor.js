import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import * as v from "valibot";

import PolarQuestion from "@/components/Alarm/PolarQuestion";
import Later from "@/components/Shared/Later";
import { useDraft } from "@/hooks/useDraft";
import { useSunriseSwitch } from "@/hooks/useSunriseSwitch";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { Settings } from "@/utils/model/settings";
import { limitsCross } from "@/utils/sun/wakeLimits";

import DayPicker from "./DayPicker";
import EditorFrame from "./EditorFrame";
import RingOptions from "./RingOptions";
import SunriseTiming from "./SunriseTiming";

const Edited = v.pick(Settings, [
    "sunriseOffsetMin",
    "wakeEarliestMin",
    "wakeLatestMin",
    "sunriseRepeatDays",
    "sunriseSoundId",
    "sunriseGradual",
    "sunriseSnoozeMin"
]);

/** Saving switches the alarm on. */
const SunriseEditor = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const settings = useSelector(selectSettings);
    const { draft, change, field, finish, guard } = useDraft(v.parse(Edited, settings));
    const sunrise = useSunriseSwitch((changes) =>
        finish(() => dispatch(settingsChanged(changes)))
    );

    return (
        <EditorFrame
            title={t("alarm.sunrise.title")}
            invalid={limitsCross(draft)}
            onSave={() => sunrise.switchOn(draft)}
            guard={guard}
        >
            <SunriseTiming draft={draft} onChange={change} />
            <Later>
                <DayPicker {...field("sunriseRepeatDays")} />
                <RingOptions
                    sound={field("sunriseSoundId")}
                    gradual={field("sunriseGradual")}
                    snooze={field("sunriseSnoozeMin")}
                />
            </Later>
            <PolarQuestion {...sunrise.question} />
        </EditorFrame>
    );
};

export default SunriseEditor;

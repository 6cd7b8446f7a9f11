import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import OffsetSlider from "@/components/Alarm/OffsetSlider";
import PolarQuestion from "@/components/Alarm/PolarQuestion";
import WakeLimits from "@/components/Alarm/WakeLimits";
import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import Emblem from "@/components/Shared/Emblem";
import Notice from "@/components/Shared/Notice";
import ToggleRow from "@/components/Shared/ToggleRow";
import { usePlaceLabel } from "@/hooks/usePlaceLabel";
import { useSunriseSwitch } from "@/hooks/useSunriseSwitch";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { hasLimits, limitsCross } from "@/utils/sun/wakeLimits";

import Step from "./Step";
import WakePreview from "./WakePreview";

const SunriseStep = ({ frame, draft, changes, setChanges, onNext }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const place = usePlaceLabel();
    const { onboarded, sunriseEnabled } = useSelector(selectSettings);
    const on = changes.sunriseEnabled ?? (sunriseEnabled || !onboarded);

    const change = (fields) => setChanges({ ...changes, ...fields });
    const apply = (fields) => {
        dispatch(settingsChanged(fields));
        setChanges(fields);
        onNext();
    };
    const { switchOn, question } = useSunriseSwitch(apply);

    return (
        <Step
            frame={frame}
            picture={!place && <Emblem height={104} />}
            title={t("onboarding.sunrise.title")}
            body={t("onboarding.sunrise.body")}
            footer={
                <Button
                    large
                    variant="primary"
                    title={t("common.actions.continue")}
                    disabled={limitsCross(draft)}
                    onPress={() => (place && on ? switchOn : apply)(changes)}
                />
            }
        >
            {place ? (
                <Card>
                    <ToggleRow
                        title={t("alarm.sunrise.title")}
                        detail={place.name}
                        value={on}
                        onChange={(value) => change({ sunriseEnabled: value })}
                    />
                    <WakePreview settings={{ ...draft, sunriseEnabled: on }} />
                    <OffsetSlider
                        value={draft.sunriseOffsetMin}
                        onChange={(sunriseOffsetMin) => change({ sunriseOffsetMin })}
                    />
                    {(draft.goal === "consistent" || hasLimits(draft)) && (
                        <WakeLimits value={draft} onChange={change} />
                    )}
                </Card>
            ) : (
                <Notice icon="location-outline" body={t("onboarding.sunrise.noPlace")} />
            )}
            <PolarQuestion {...question} />
        </Step>
    );
};

export default SunriseStep;

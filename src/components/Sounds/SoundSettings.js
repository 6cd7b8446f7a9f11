import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Card from "@/components/Shared/Card";
import Notice from "@/components/Shared/Notice";
import ToggleRow from "@/components/Shared/ToggleRow";
import { useFeature } from "@/hooks/useFeature";
import { fixPermission } from "@/state/actions/deviceActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectPermission } from "@/state/selectors/deviceSelectors";

import ClipStorage from "./ClipStorage";

const SoundSettings = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { allowed } = useFeature("sounds");
    const isOn = useSelector((state) => state.settings.soundDetectionEnabled);
    const permission = useSelector((state) => selectPermission(state, "microphone"));
    const allow = {
        title: t("sounds.settings.allow"),
        onPress: () => dispatch(fixPermission("microphone"))
    };

    return (
        <Card icon="mic" title={t("sounds.title")}>
            <ToggleRow
                title={t("sounds.settings.detect")}
                detail={
                    allowed ? t("sounds.settings.premium") : t("sounds.settings.free")
                }
                value={isOn}
                onChange={(on) =>
                    dispatch(settingsChanged({ soundDetectionEnabled: on }))
                }
            />
            {isOn && permission === "denied" && (
                <Notice
                    icon="mic-off"
                    body={t("sounds.settings.denied")}
                    actions={[allow]}
                />
            )}
            <ClipStorage />
        </Card>
    );
};

export default SoundSettings;

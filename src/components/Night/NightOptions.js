import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Badge from "@/components/Shared/Badge";
import Group from "@/components/Shared/Group";
import Row from "@/components/Shared/Row";
import Sheet from "@/components/Shared/Sheet";
import ToggleRow from "@/components/Shared/ToggleRow";
import { useFeature } from "@/hooks/useFeature";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectSmartWakeMin } from "@/state/selectors/sessionSelectors";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { SMART_WAKE_CHOICES } from "@/utils/model/settings";

import MinutesChoice from "./MinutesChoice";
import WindDownChoice from "./WindDownChoice";

const NightOptions = ({ onClose }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { dawnLight } = useSelector(selectSettings);
    const smartWakeMin = useSelector(selectSmartWakeMin);
    const { allowed, offer } = useFeature("smartWake");

    const changeSmartWake = (minutes) => {
        if (allowed || !minutes)
            return dispatch(settingsChanged({ smartWakeMin: minutes }));
        onClose();
        offer();
    };

    return (
        <Sheet visible title={t("night.options.title")} onClose={onClose}>
            <Group gap="xl">
                <Group>
                    <Row
                        title={t("night.options.windDown.title")}
                        detail={t("night.options.windDown.detail")}
                    />
                    <WindDownChoice />
                </Group>
                <ToggleRow
                    title={t("night.options.dawn.title")}
                    detail={t("night.options.dawn.detail")}
                    value={dawnLight}
                    onChange={(on) => dispatch(settingsChanged({ dawnLight: on }))}
                />
                <Group>
                    <Row
                        title={t("night.options.smartWake.title")}
                        detail={t("night.options.smartWake.detail")}
                        right={
                            allowed ? null : <Badge title={t("common.premium.badge")} />
                        }
                    />
                    <MinutesChoice
                        label={t("night.options.smartWake.title")}
                        choices={SMART_WAKE_CHOICES}
                        value={smartWakeMin}
                        onChange={changeSmartWake}
                    />
                </Group>
            </Group>
        </Sheet>
    );
};

export default NightOptions;

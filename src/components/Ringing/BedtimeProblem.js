import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Notice from "@/components/Shared/Notice";
import { useFormat } from "@/hooks/useFormat";
import { useServices } from "@/hooks/useServices";
import { fixPermission } from "@/state/actions/deviceActions";

const ICONS = {
    lowBattery: "battery-dead-outline",
    notificationsOff: "notifications-off-outline",
    channelOff: "notifications-off-outline",
    soundOff: "volume-mute-outline",
    alarmVolumeLow: "volume-low-outline",
    timeSensitiveOff: "time-outline",
    doNotDisturb: "remove-circle-outline"
};

const BedtimeProblem = ({ name, level = 0, onFixed }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const format = useFormat();
    const { device } = useServices();

    const settings = {
        title: t("common.actions.settings"),
        onPress: () => device.openSettings("app")
    };
    const fixes = {
        notificationsOff: {
            title: t("common.banner.allow"),
            onPress: () => dispatch(fixPermission("notifications")).then(onFixed)
        },
        channelOff: settings,
        soundOff: settings,
        timeSensitiveOff: settings
    };

    return (
        <Notice
            warning
            icon={ICONS[name]}
            title={t(`ring.problems.${name}.title`, { level: format.percent(level) })}
            body={t(`ring.problems.${name}.fix`)}
            actions={fixes[name] ? [fixes[name]] : []}
        />
    );
};

export default BedtimeProblem;

import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import ToggleRow from "@/components/Shared/ToggleRow";
import { requestPermission } from "@/state/actions/deviceActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectPermission } from "@/state/selectors/deviceSelectors";

const BedtimeReminder = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const on = useSelector((state) => state.settings.bedtimeReminder);
    const permission = useSelector((state) => selectPermission(state, "notifications"));

    const change = (bedtimeReminder) => {
        dispatch(settingsChanged({ bedtimeReminder }));
        if (bedtimeReminder && permission === "undetermined")
            dispatch(requestPermission("notifications"));
    };

    return (
        <ToggleRow
            icon="notifications-outline"
            title={t("energy.bedtime.reminder")}
            detail={
                on && permission === "denied"
                    ? t("energy.bedtime.reminderBlocked")
                    : t("energy.bedtime.reminderHint")
            }
            value={on}
            onChange={change}
        />
    );
};

export default BedtimeReminder;

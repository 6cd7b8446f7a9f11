import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Notice from "@/components/Shared/Notice";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectNextRing } from "@/state/selectors/alarmSelectors";

/** What can stop an alarm without the app being able to tell. Said once an alarm is set. */
const AlarmAdvice = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const platform = useSelector((state) => state.device.platform);
    const isDue = useSelector(
        (state) => !state.settings.alarmAdviceSeen && selectNextRing(state) !== null
    );

    if (!isDue) return null;
    return (
        <Notice
            icon="volume-high-outline"
            title={t(`ring.advice.${platform}.title`)}
            body={t(`ring.advice.${platform}.body`)}
            actions={[
                {
                    title: t("ring.advice.seen"),
                    onPress: () => dispatch(settingsChanged({ alarmAdviceSeen: true }))
                }
            ]}
        />
    );
};

export default AlarmAdvice;

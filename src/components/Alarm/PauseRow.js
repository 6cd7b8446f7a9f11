import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Confirm from "@/components/Shared/Confirm";
import Group from "@/components/Shared/Group";
import Row from "@/components/Shared/Row";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { useServices } from "@/hooks/useServices";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectToday } from "@/state/selectors/deviceSelectors";
import {
    selectHasRepeatingAlarm,
    selectResumeDay
} from "@/state/selectors/pauseSelectors";
import { dayToDate } from "@/utils/time/calendar";

const USUAL_DAYS = 7;
const MAX_DAYS = 365;

const PauseRow = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const format = useFormat();
    const { DateInput } = useServices().pickers;
    const today = useSelector(selectToday);
    const resumeDay = useSelector(selectResumeDay);
    const [day, setDay] = useState(null);
    if (!useSelector(selectHasRepeatingAlarm)) return null;

    const pause = () => {
        dispatch(settingsChanged({ pausedUntil: dayToDate(day) }));
        setDay(null);
    };

    return (
        <>
            <Row
                icon="pause-circle-outline"
                title={t("alarm.pause.title")}
                detail={
                    resumeDay === null
                        ? t("alarm.pause.detail")
                        : t("alarm.pause.until", { date: format.date(resumeDay) })
                }
                onPress={() => setDay(resumeDay ?? today + USUAL_DAYS)}
            />
            {day !== null && (
                <Confirm
                    visible
                    title={t("alarm.pause.title")}
                    body={t("alarm.pause.body")}
                    confirmTitle={t("alarm.pause.confirm", { date: format.date(day) })}
                    onConfirm={pause}
                    onCancel={() => setDay(null)}
                >
                    <Group row wrap spread>
                        <Text variant="label" aria-hidden>
                            {t("alarm.pause.date")}
                        </Text>
                        <DateInput
                            label={t("alarm.pause.date")}
                            day={day}
                            minDay={today + 1}
                            maxDay={today + MAX_DAYS}
                            onChange={setDay}
                        />
                    </Group>
                </Confirm>
            )}
        </>
    );
};

export default PauseRow;

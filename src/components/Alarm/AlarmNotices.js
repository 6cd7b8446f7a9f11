import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Notice from "@/components/Shared/Notice";
import { useFormat } from "@/hooks/useFormat";
import { cancelNap } from "@/state/actions/alarmActions";
import { cancelSnooze, dismissMissed } from "@/state/actions/ringActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import {
    selectMissed,
    selectNextBySource,
    selectPlanFailed,
    selectUpcoming
} from "@/state/selectors/alarmSelectors";
import { selectZone } from "@/state/selectors/deviceSelectors";
import { selectResumeDay } from "@/state/selectors/pauseSelectors";
import { localDay } from "@/utils/time/zone";

/** Whatever is out of the ordinary about the alarms just now. */
const AlarmNotices = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const format = useFormat();
    const zone = useSelector(selectZone);
    const planFailed = useSelector(selectPlanFailed);
    const missed = useSelector(selectMissed);
    const snoozes = useSelector(selectUpcoming).filter(({ snoozed }) => snoozed);
    // A nap's alarm outlives its Session when the app is killed.
    const nap = useSelector(selectNextBySource).nap.next;
    const resumeDay = useSelector(selectResumeDay);

    const offer = (title, makeAction) => [
        { title, onPress: () => dispatch(makeAction()) }
    ];

    return (
        <>
            {planFailed && (
                <Notice
                    warning
                    title={t("alarm.planFailed.title")}
                    body={t("alarm.planFailed.body")}
                />
            )}
            {missed && (
                <Notice
                    warning
                    title={t("alarm.missed", {
                        time: format.time(missed.at),
                        date: format.date(localDay(missed.at, zone))
                    })}
                    actions={offer(t("common.actions.dismiss"), dismissMissed)}
                />
            )}
            {snoozes.map((snooze) => (
                <Notice
                    key={snooze.key}
                    icon="timer-outline"
                    title={t("alarm.snooze.until", { time: format.time(snooze.at) })}
                    actions={offer(t("alarm.snooze.cancel"), () => cancelSnooze(snooze))}
                />
            ))}
            {nap && !nap.snoozed && (
                <Notice
                    icon="timer-outline"
                    title={t("ring.sources.nap")}
                    body={t("night.nap.rings", { time: format.time(nap.at) })}
                    actions={offer(t("common.actions.cancel"), cancelNap)}
                />
            )}
            {resumeDay !== null && (
                <Notice
                    icon="pause-circle-outline"
                    title={t("alarm.pause.paused", { date: format.date(resumeDay) })}
                    actions={offer(t("alarm.pause.resume"), () =>
                        settingsChanged({ pausedUntil: null })
                    )}
                />
            )}
        </>
    );
};

export default AlarmNotices;

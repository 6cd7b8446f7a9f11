import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Notice from "@/components/Shared/Notice";
import { useFormat } from "@/hooks/useFormat";
import { selectZone } from "@/state/selectors/deviceSelectors";
import { exclusionOf } from "@/utils/sleep/sleepDays";
import { notableGapMin, whyNoStages } from "@/utils/sleep/stagingNotes";
import { toMs } from "@/utils/time/units";
import { offsetAt } from "@/utils/time/zone";

/** Whatever the figures alone would leave unexplained. */
const Remarks = ({ night }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const zone = useSelector(selectZone);
    const staging = whyNoStages(night.summary);
    const gapMin = notableGapMin(night.summary);
    const end = toMs(night.end);

    const remarks = [
        exclusionOf(night) && { body: t("sleep.remarks.leftOut") },
        staging && {
            icon: "phone-portrait-outline",
            title: t(`sleep.remarks.staging.${staging}.title`),
            body: t(`sleep.remarks.staging.${staging}.body`)
        },
        gapMin && {
            body: t("sleep.remarks.gaps", { duration: format.duration(gapMin) })
        },
        ["missed", "killed", "timeout"].includes(night.endedBy) && {
            body: t(`sleep.remarks.endedBy.${night.endedBy}`)
        },
        night.lowBatteryAt && {
            icon: "battery-dead-outline",
            body: t("sleep.remarks.lowBattery", {
                time: format.time(toMs(night.lowBatteryAt), night.zone)
            })
        },
        offsetAt(end, night.zone) !== offsetAt(end, zone) && {
            icon: "globe-outline",
            body: t("sleep.remarks.zone", { zone: night.zone.replace(/_/g, " ") })
        }
    ];

    return remarks
        .filter(Boolean)
        .map((remark) => <Notice key={remark.body} {...remark} />);
};

export default memo(Remarks);

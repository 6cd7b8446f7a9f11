import { useState } from "react";
import { useTranslation } from "react-i18next";

import Confirm from "@/components/Shared/Confirm";
import Text from "@/components/Shared/Text";
import ToggleRow from "@/components/Shared/ToggleRow";
import { useFormat } from "@/hooks/useFormat";
import { FREE_NIGHTS } from "@/utils/premium/access";
import { toMs } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

import CountRow from "./CountRow";
import FreeNightsNote from "./FreeNightsNote";
import NightsRow from "./NightsRow";
import RestoreWarnings from "./RestoreWarnings";

const RestoreSheet = ({ backup, preview, onRestore, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    // Settings that would silence an alarm are restored only on request.
    const [withSettings, setWithSettings] = useState(
        !preview.stopsSunrise && preview.pausesUntil === null
    );
    const madeAt = toMs(backup.createdAt);

    return (
        <Confirm
            visible
            title={t("transfer.restore.title")}
            body={t("transfer.restore.made", {
                date: format.date(localDay(madeAt, backup.zone), "full"),
                time: format.time(madeAt, backup.zone)
            })}
            confirmTitle={t("transfer.restore.confirm")}
            onConfirm={() => onRestore({ withSettings })}
            onCancel={onClose}
        >
            <NightsRow
                title={t("transfer.restore.nights", {
                    amount: format.number(preview.newNights)
                })}
                nights={backup.records.map(({ night }) => night)}
            />
            <CountRow
                icon="alarm-outline"
                title={t("transfer.restore.alarms", { amount: preview.alarms.length })}
                count={backup.alarms.length}
            />
            <ToggleRow
                icon="options-outline"
                title={t("transfer.restore.settings")}
                detail={t("transfer.restore.settingsDetail")}
                value={withSettings}
                onChange={setWithSettings}
            />
            <RestoreWarnings preview={preview} withSettings={withSettings} />
            {backup.records.length > FREE_NIGHTS && <FreeNightsNote />}
            <Text variant="caption">{t("transfer.restore.merges")}</Text>
        </Confirm>
    );
};

export default RestoreSheet;

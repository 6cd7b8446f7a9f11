import { useTranslation } from "react-i18next";

import Notice from "@/components/Shared/Notice";
import { useFormat } from "@/hooks/useFormat";

/** Every way in which a restore changes what rings. */
const RestoreWarnings = ({ preview, withSettings }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { stopsSunrise, pausesUntil, lapsedAlarms, losesTrack } = preview;

    return (
        <>
            {stopsSunrise && (
                <Notice warning={withSettings} body={t("transfer.restore.sunriseOff")} />
            )}
            {pausesUntil !== null && (
                <Notice
                    warning={withSettings}
                    body={t("transfer.restore.paused", {
                        date: format.date(pausesUntil)
                    })}
                />
            )}
            {lapsedAlarms > 0 && (
                <Notice body={t("transfer.restore.lapsed", { count: lapsedAlarms })} />
            )}
            {losesTrack && <Notice body={t("transfer.restore.tracks")} />}
        </>
    );
};

export default RestoreWarnings;

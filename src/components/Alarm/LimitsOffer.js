import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Notice from "@/components/Shared/Notice";
import { useFormat } from "@/hooks/useFormat";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { selectLimitsOffer } from "@/state/selectors/sunriseSelectors";

import LimitsSheet from "./LimitsSheet";

const LimitsOffer = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const format = useFormat();
    const settings = useSelector(selectSettings);
    const offer = useSelector(selectLimitsOffer);
    const [asking, setAsking] = useState(false);
    if (!offer) return null;

    const answer = (patch) => {
        setAsking(false);
        dispatch(settingsChanged(patch));
    };

    return (
        <>
            <Notice
                icon="time-outline"
                body={t(`alarm.limits.offers.${offer.kind}`, {
                    time: format.clock(offer.wakeMin)
                })}
                actions={[
                    { title: t("alarm.limits.set"), onPress: () => setAsking(true) },
                    {
                        title: t("alarm.limits.no"),
                        variant: "plain",
                        onPress: () => answer({ limitsDeclined: true })
                    }
                ]}
            />
            {asking && (
                <LimitsSheet
                    settings={settings}
                    body={t("alarm.limits.body")}
                    onAnswer={answer}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default LimitsOffer;

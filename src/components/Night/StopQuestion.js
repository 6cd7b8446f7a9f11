import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Confirm from "@/components/Shared/Confirm";
import ToggleRow from "@/components/Shared/ToggleRow";
import { useFormat } from "@/hooks/useFormat";
import { stopTracking } from "@/state/actions/sessionActions";
import { selectNow } from "@/state/selectors/deviceSelectors";
import { selectRingToSkip } from "@/state/selectors/sessionSelectors";
import { endingOf } from "@/utils/sleep/sessionRules";

const StopQuestion = ({ session, onCancel }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const dispatch = useDispatch();
    const now = useSelector(selectNow);
    const ring = useSelector(selectRingToSkip);
    // By its time, so that the answer never carries over to a later alarm.
    const [skipAt, setSkipAt] = useState(null);
    const skips = ring?.at === skipAt;
    const tooShort = endingOf(session, "user", now).state === "aborted";

    return (
        <Confirm
            visible
            title={t("night.stop.title")}
            body={tooShort ? t("night.stop.tooShort") : t("night.stop.body")}
            confirmTitle={t("night.stop.confirm")}
            cancelTitle={t("night.stop.cancel")}
            onConfirm={() => dispatch(stopTracking(skips ? ring : null))}
            onCancel={onCancel}
        >
            {ring && (
                <ToggleRow
                    icon="alarm-outline"
                    title={t("night.stop.skip", { time: format.time(ring.at) })}
                    detail={skips ? t("night.stop.skipped") : t("night.stop.staysArmed")}
                    value={skips}
                    onChange={(on) => setSkipAt(on ? ring.at : null)}
                />
            )}
        </Confirm>
    );
};

export default StopQuestion;

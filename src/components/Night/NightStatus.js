import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { selectNow } from "@/state/selectors/deviceSelectors";
import { selectWindDownEnd } from "@/state/selectors/sessionSelectors";
import { MINUTE, toMs } from "@/utils/time/units";

import WindDownChoice from "./WindDownChoice";

const TIP_STAY = 3 * MINUTE;

const NightStatus = ({ session }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const windDownEnd = useSelector(selectWindDownEnd);
    const canSave = useSelector((state) => state.device.canSave);
    const justBegun = useSelector(
        (state) => selectNow(state) - toMs(session.start) < TIP_STAY
    );

    const headline = () => {
        if (session.end) return t("night.status.saving");
        if (session.state === "winding") {
            return t("night.status.winding", { time: format.time(windDownEnd) });
        }
        return session.savingBattery
            ? t("night.status.paused")
            : t("night.status.tracking");
    };
    const notes = [
        session.savingBattery && t("night.status.lowBattery"),
        !canSave && t("common.banner.notSaved"),
        !session.micUsed && t("night.status.soundsOff"),
        justBegun && t("night.status.placement")
    ].filter(Boolean);

    return (
        <Group>
            <Text role="status" variant="label" tone="ember" center>
                {headline()}
            </Text>
            {session.state === "winding" && <WindDownChoice dim />}
            {notes.map((note) => (
                <Text key={note} variant="caption" tone="ember" center>
                    {note}
                </Text>
            ))}
        </Group>
    );
};

export default NightStatus;

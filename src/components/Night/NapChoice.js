import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Row from "@/components/Shared/Row";
import Sheet from "@/components/Shared/Sheet";
import { useFormat } from "@/hooks/useFormat";
import { selectNow } from "@/state/selectors/deviceSelectors";
import { NAP_CHOICES, napEnd } from "@/utils/sleep/sessionRules";

const ICONS = ["flash-outline", "partly-sunny-outline", "bed-outline"];

const NapChoice = ({ onChoose, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useSelector(selectNow);

    return (
        <Sheet visible title={t("night.nap.title")} onClose={onClose}>
            {NAP_CHOICES.map((minutes, index) => (
                <Row
                    key={minutes}
                    icon={ICONS[index]}
                    title={format.duration(minutes)}
                    detail={t("night.nap.rings", {
                        time: format.time(napEnd(now, minutes))
                    })}
                    onPress={() => onChoose(minutes)}
                />
            ))}
        </Sheet>
    );
};

export default NapChoice;

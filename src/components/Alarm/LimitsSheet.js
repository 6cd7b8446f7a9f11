import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Sheet from "@/components/Shared/Sheet";
import Text from "@/components/Shared/Text";
import { hasLimits, limitsCross, suggestLimits } from "@/utils/sun/wakeLimits";

import WakeLimits from "./WakeLimits";
import YearCurve from "./YearCurve";

/** Asks for wake limits. Either answer reaches `onAnswer` as the settings to change. */
const LimitsSheet = ({ settings, body, onAnswer, onClose }) => {
    const { t } = useTranslation();
    const [draft, setDraft] = useState({ ...settings, ...suggestLimits(settings) });
    const drawn = useDeferredValue(draft);
    const { wakeEarliestMin, wakeLatestMin } = draft;

    return (
        <Sheet visible title={t("alarm.limits.title")} onClose={onClose}>
            <Text tone="muted">{body}</Text>
            <YearCurve settings={drawn} />
            <WakeLimits
                value={draft}
                onChange={(patch) => setDraft({ ...draft, ...patch })}
            />
            <Button
                variant="primary"
                title={t("alarm.limits.use")}
                disabled={limitsCross(draft) || !hasLimits(draft)}
                onPress={() => onAnswer({ wakeEarliestMin, wakeLatestMin })}
            />
            <Button
                title={t("alarm.limits.decline")}
                onPress={() => onAnswer({ limitsDeclined: true })}
            />
        </Sheet>
    );
};

export default LimitsSheet;

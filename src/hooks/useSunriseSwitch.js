import { useState } from "react";
import { useSelector } from "react-redux";

import { selectToday, selectZone } from "@/state/selectors/deviceSelectors";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { hasLimits } from "@/utils/sun/wakeLimits";
import { isPolar } from "@/utils/sun/wakeOutlook";

/**
 * `switchOn(changes)` hands `apply` the settings that switch the sunrise alarm on. Where the
 * sun does not always rise it asks for wake limits first: spread `question` on a PolarQuestion.
 */
export const useSunriseSwitch = (apply) => {
    const settings = useSelector(selectSettings);
    const today = useSelector(selectToday);
    const zone = useSelector(selectZone);
    const [held, setHeld] = useState(null);

    const finish = (changes) => {
        setHeld(null);
        apply({ ...changes, sunriseEnabled: true });
    };

    return {
        switchOn: (changes = {}) => {
            const unbounded =
                !settings.sunriseEnabled && !hasLimits({ ...settings, ...changes });
            if (unbounded && isPolar(settings, today, zone)) setHeld(changes);
            else finish(changes);
        },
        question: {
            settings: held && { ...settings, ...held },
            onAnswer: (answer) => finish({ ...held, ...answer }),
            onClose: () => setHeld(null)
        }
    };
};

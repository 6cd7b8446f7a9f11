import { useTranslation } from "react-i18next";

import Group from "@/components/Shared/Group";
import Stat from "@/components/Shared/Stat";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { useLateSelector } from "@/hooks/useLateSelector";
import {
    selectChronotype,
    selectRecentMidpoints
} from "@/state/selectors/energySelectors";
import {
    CHRONOTYPE_NIGHTS,
    LARK_BEFORE_MIN,
    OWL_AFTER_MIN
} from "@/utils/energy/chronotype";

import LarkOwlScale from "./LarkOwlScale";
import NightsProgress from "./NightsProgress";

const Chronotype = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const chronotype = useLateSelector(selectChronotype);
    const midpoints = useLateSelector(selectRecentMidpoints);
    const limits = {
        lark: format.clock(LARK_BEFORE_MIN),
        owl: format.clock(OWL_AFTER_MIN)
    };

    return (
        <>
            {chronotype ? (
                <>
                    <Group gap="xs">
                        <Text variant="title">
                            {t(`energy.chronotype.types.${chronotype.type}`)}
                        </Text>
                        <Text tone="muted">
                            {t(`energy.chronotype.about.${chronotype.type}`, limits)}
                        </Text>
                    </Group>
                    <Group row wrap gap="xl">
                        <Stat
                            label={t("energy.chronotype.midpoint")}
                            value={format.clock(chronotype.midpointMin)}
                        />
                        <Stat
                            label={t("energy.chronotype.confidence")}
                            value={format.percent(chronotype.confidence)}
                        />
                    </Group>
                </>
            ) : (
                <>
                    <Text tone="muted">{t("energy.chronotype.needs")}</Text>
                    <NightsProgress have={midpoints.length} need={CHRONOTYPE_NIGHTS} />
                </>
            )}
            {midpoints.length > 0 && (
                <LarkOwlScale midpoints={midpoints} chronotype={chronotype} />
            )}
        </>
    );
};

export default Chronotype;

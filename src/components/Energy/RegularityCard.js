import { useTranslation } from "react-i18next";

import Card from "@/components/Shared/Card";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { REGULARITY_PAIRS, sleepRegularity } from "@/utils/energy/regularity";

import NightsProgress from "./NightsProgress";
import Score from "./Score";

const RegularityCard = ({ sleepDays, today }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { index, mismatchMin, pairs } = sleepRegularity(sleepDays, today);
    const progress = { have: pairs, need: REGULARITY_PAIRS };

    return (
        <Card
            icon="repeat"
            title={t("energy.regularity.title")}
            right={<Text variant="caption">{t("energy.rhythmSpan")}</Text>}
            testID="regularity"
        >
            {index === null ? (
                <>
                    <Text tone="muted">{t("energy.regularity.needs")}</Text>
                    <NightsProgress
                        {...progress}
                        label={t("energy.regularity.progress", progress)}
                    />
                </>
            ) : (
                <>
                    <Score score={index}>
                        {mismatchMin
                            ? t("energy.regularity.differs", {
                                  duration: format.duration(mismatchMin)
                              })
                            : t("energy.regularity.same")}
                    </Score>
                    <Text variant="caption">{t("energy.regularity.definition")}</Text>
                </>
            )}
        </Card>
    );
};

export default RegularityCard;

import { useTranslation } from "react-i18next";

import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Progress from "@/components/Shared/Progress";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { STAGES } from "@/utils/model/night";
import { sum } from "@/utils/numbers";

const StagesCard = ({ minutes }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const total = sum(Object.values(minutes)) || 1;

    return (
        <Card icon="layers" title={t("sleep.detail.stages")} testID="night-stages">
            {STAGES.map((stage) => (
                <Group key={stage} gap="xs">
                    <Group row wrap spread>
                        <Text>{t(`sleep.stages.${stage}`)}</Text>
                        <Text variant="label">{format.duration(minutes[stage])}</Text>
                    </Group>
                    <Progress
                        label={t(`sleep.stages.${stage}`)}
                        share={minutes[stage] / total}
                        color={colors.stages[stage]}
                    />
                </Group>
            ))}
            <Text variant="caption">{t("sleep.detail.stagesNote")}</Text>
        </Card>
    );
};

export default StagesCard;

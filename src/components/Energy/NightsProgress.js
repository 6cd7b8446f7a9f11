import { useTranslation } from "react-i18next";

import Group from "@/components/Shared/Group";
import Progress from "@/components/Shared/Progress";
import Text from "@/components/Shared/Text";

/** How far along a figure is that needs more nights. */
const NightsProgress = ({ have, need, label }) => {
    const { t } = useTranslation();
    const words = label ?? t("energy.progress", { have, need });
    return (
        <Group>
            <Progress label={words} share={have / need} />
            <Text variant="caption" aria-hidden>
                {words}
            </Text>
        </Group>
    );
};

export default NightsProgress;

import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import ListCard from "@/components/Shared/ListCard";
import Row from "@/components/Shared/Row";
import { useLateSelector } from "@/hooks/useLateSelector";
import { selectHasSnoreTrend } from "@/state/selectors/clipSelectors";

const SnoringLink = () => {
    const { t } = useTranslation();
    const hasTrend = useLateSelector(selectHasSnoreTrend);

    if (!hasTrend) return null;
    return (
        <ListCard>
            <Row
                icon="mic-outline"
                title={t("sleep.snoring.title")}
                onPress={() => router.push("/snoring")}
            />
        </ListCard>
    );
};

export default memo(SnoringLink);

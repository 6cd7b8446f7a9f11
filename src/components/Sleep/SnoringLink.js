import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListCard from "@/components/Shared/ListCard";
import Row from "@/components/Shared/Row";
import { selectSnoreTrend } from "@/state/selectors/clipSelectors";

const SnoringLink = () => {
    const { t } = useTranslation();
    const { nights } = useSelector(selectSnoreTrend);

    if (!nights.length) return null;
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

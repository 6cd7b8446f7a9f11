import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "@/components/Shared/Card";
import Icon from "@/components/Shared/Icon";
import Notice from "@/components/Shared/Notice";
import Text from "@/components/Shared/Text";
import Touchable from "@/components/Shared/Touchable";
import { useFormat } from "@/hooks/useFormat";
import { useNightDate } from "@/hooks/useNightDate";
import { space } from "@/theme";
import { explainAlignment } from "@/utils/energy/explain";
import { alignmentOf } from "@/utils/energy/scores";

import Score from "./Score";
import SetPlaceButton from "./SetPlaceButton";
import SolarNightChart from "./SolarNightChart";

const AlignmentCard = ({ night, isLastNight }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const dateOf = useNightDate();
    const alignment = alignmentOf(night);

    const link = (
        <Touchable
            role="link"
            style={styles.link}
            onPress={() => router.push(`/sleep/${night.id}`)}
        >
            <Text variant="caption">
                {isLastNight ? t("energy.alignment.lastNight") : dateOf(night)}
            </Text>
            <Icon name="chevron-forward" size={16} tone="muted" />
        </Touchable>
    );

    return (
        <Card
            icon="sunny"
            title={t("energy.alignment.title")}
            right={link}
            testID="alignment"
        >
            <Score large score={night.summary.alignment}>
                {explainAlignment(night, t, format)}
            </Score>
            {alignment ? (
                <>
                    <SolarNightChart night={night} />
                    {alignment.cap < 100 && !night.solarNightFallback && (
                        <Notice
                            icon="sunny-outline"
                            body={t("energy.alignment.capped", {
                                solar: format.duration(alignment.solarMin),
                                cap: alignment.cap
                            })}
                        />
                    )}
                    <Text variant="caption">
                        {night.solarNightFallback
                            ? t("energy.alignment.fallback")
                            : t("energy.alignment.definition")}
                    </Text>
                </>
            ) : (
                <SetPlaceButton title={t("energy.alignment.setPlace")} />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    link: {
        flexDirection: "row",
        alignItems: "center",
        maxWidth: "100%",
        marginVertical: -space.m
    }
});

export default memo(AlignmentCard);

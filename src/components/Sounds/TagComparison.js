import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { useSoundFormat } from "@/hooks/useSoundFormat";
import { colors, radius, space } from "@/theme";
import { tagName } from "@/utils/sleep/tags";

const TagComparison = ({ tag, withTag, withoutTag, changeMin, longestMin }) => {
    const { t } = useTranslation();
    const word = useSoundFormat();
    const verdict = changeMin === null ? "unclear" : changeMin > 0 ? "more" : "less";

    const figures = ({ minutes, db }) => {
        const duration = word.minutes(minutes);
        if (db === null) return duration;
        return t("sounds.compare.figures", { duration, loudness: word.db(db) });
    };

    return (
        <Group accessible style={styles.comparison} testID="tag-comparison">
            <Group row wrap spread>
                <Text variant="label">{tagName(t, tag)}</Text>
                <Text variant="caption" tone={changeMin === null ? "muted" : "accent"}>
                    {t(`sounds.compare.${verdict}`, {
                        duration: word.minutes(Math.abs(changeMin))
                    })}
                </Text>
            </Group>
            {Object.entries({ withTag, withoutTag }).map(([side, nights]) => (
                <Group key={side} gap="xs">
                    <Group row wrap spread>
                        <Text variant="caption">
                            {t(`sounds.compare.${side}`, { count: nights.count })}
                        </Text>
                        <Text variant="caption">{figures(nights)}</Text>
                    </Group>
                    <View
                        style={[
                            styles.bar,
                            styles[side],
                            { width: `${(100 * nights.minutes) / longestMin}%` }
                        ]}
                    />
                </Group>
            ))}
        </Group>
    );
};

const styles = StyleSheet.create({
    comparison: {
        paddingTop: space.m,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.line
    },
    bar: { height: 6, minWidth: 6, borderRadius: radius.round },
    withTag: { backgroundColor: colors.sounds.snore },
    withoutTag: { backgroundColor: colors.outline }
});

export default TagComparison;

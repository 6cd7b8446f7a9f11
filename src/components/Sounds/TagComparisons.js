import { useTranslation } from "react-i18next";

import Card from "@/components/Shared/Card";
import Text from "@/components/Shared/Text";

import TagComparison from "./TagComparison";

const TagComparisons = ({ comparisons }) => {
    const { t } = useTranslation();
    const longestMin = Math.max(
        1,
        ...comparisons.flatMap(({ withTag, withoutTag }) => [
            withTag.minutes,
            withoutTag.minutes
        ])
    );

    return (
        <Card icon="pricetags" title={t("sounds.compare.title")}>
            {comparisons.map((comparison) => (
                <TagComparison
                    key={comparison.tag}
                    {...comparison}
                    longestMin={longestMin}
                />
            ))}
            <Text variant="caption">
                {comparisons.length
                    ? t("sounds.compare.basis")
                    : t("sounds.compare.hint")}
            </Text>
        </Card>
    );
};

export default TagComparisons;

import { useState } from "react";
import { useTranslation } from "react-i18next";

import Icon from "@/components/Shared/Icon";
import Row from "@/components/Shared/Row";
import Text from "@/components/Shared/Text";

import TagComparison from "./TagComparison";

const TagComparisons = ({ comparisons }) => {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const longestMin = Math.max(
        1,
        ...comparisons.flatMap(({ withTag, withoutTag }) => [
            withTag.minutes,
            withoutTag.minutes
        ])
    );

    return (
        <>
            <Row
                icon="pricetags-outline"
                title={t("sounds.compare.title")}
                aria-expanded={isOpen}
                right={
                    <Icon
                        name={isOpen ? "chevron-up" : "chevron-down"}
                        size={18}
                        tone="muted"
                    />
                }
                onPress={() => setOpen(!isOpen)}
            />
            {isOpen &&
                comparisons.map((comparison) => (
                    <TagComparison
                        key={comparison.tag}
                        {...comparison}
                        longestMin={longestMin}
                    />
                ))}
            {isOpen && (
                <Text variant="caption">
                    {comparisons.length
                        ? t("sounds.compare.basis")
                        : t("sounds.compare.hint")}
                </Text>
            )}
        </>
    );
};

export default TagComparisons;

import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import Text from "@/components/Shared/Text";
import { wordRefusal } from "@/utils/transfer/refusal";

const SHOWN_FIRST = 3;
const SHOWN_MORE = 50;

const RefusedList = ({ refused }) => {
    const { t } = useTranslation();
    const [shown, setShown] = useState(SHOWN_FIRST);
    return (
        <Card gap="s">
            {refused.slice(0, shown).map((refusal) => (
                <Text key={refusal.line} variant="caption">
                    {wordRefusal(t, refusal)}
                </Text>
            ))}
            {shown < refused.length && (
                <Button
                    variant="plain"
                    title={t("transfer.result.more")}
                    onPress={() => setShown(shown + SHOWN_MORE)}
                />
            )}
        </Card>
    );
};

export default RefusedList;

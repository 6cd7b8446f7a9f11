import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Card from "@/components/Shared/Card";
import Screen from "@/components/Shared/Screen";
import Text from "@/components/Shared/Text";

import { PAGE_ICONS } from "./pages";

const AboutScreen = () => {
    const { t } = useTranslation();
    const { page } = useLocalSearchParams();

    if (!PAGE_ICONS.has(page)) return <Redirect href="/profile" />;
    const sections = t(`about.${page}.sections`, { returnObjects: true });
    return (
        <Screen back="/profile" title={t(`about.${page}.title`)}>
            {Object.values(sections).map(({ title, body }) => (
                <Card key={title} title={title} gap="s">
                    <Text tone="muted">{body}</Text>
                </Card>
            ))}
        </Screen>
    );
};

export default AboutScreen;

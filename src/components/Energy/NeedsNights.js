import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";

import NightSketch from "./NightSketch";
import NightsProgress from "./NightsProgress";

const NeedsNights = ({ have, need }) => {
    const { t } = useTranslation();
    return (
        <Card gap="l">
            <NightSketch />
            <Group>
                <Text variant="heading" role="heading" aria-level={2}>
                    {t("energy.needs.title")}
                </Text>
                <Text tone="muted">{t("energy.needs.body")}</Text>
            </Group>
            <NightsProgress have={have} need={need} />
            <Group gap="xs">
                <Button
                    variant="primary"
                    title={t("energy.needs.track")}
                    onPress={() => router.navigate("/")}
                />
                <Button
                    variant="plain"
                    title={t("energy.needs.add")}
                    onPress={() => router.push("/sleep/edit")}
                />
            </Group>
        </Card>
    );
};

export default NeedsNights;

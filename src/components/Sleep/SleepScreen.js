import { router } from "expo-router";
import { use } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import EmptyState from "@/components/Shared/EmptyState";
import Group from "@/components/Shared/Group";
import HistoryGate from "@/components/Shared/HistoryGate";
import IconButton from "@/components/Shared/IconButton";
import { ShownContext } from "@/components/Shared/OnceShown";
import PremiumGate from "@/components/Shared/PremiumGate";
import Screen from "@/components/Shared/Screen";
import { useFeature } from "@/hooks/useFeature";
import { useLateSelector } from "@/hooks/useLateSelector";
import { selectHistoryStatus, selectNights } from "@/state/selectors/nightSelectors";
import { selectVisibleNights } from "@/state/selectors/premiumSelectors";

import NightRow from "./NightRow";
import OlderNights from "./OlderNights";
import SnoringLink from "./SnoringLink";
import StageSketch from "./StageSketch";
import TrendCard from "./TrendCard";

const ABOVE_THE_FOLD = 3;

const addNight = () => router.push("/sleep/edit");

const SleepScreen = () => {
    const { t } = useTranslation();
    const { allowed } = useFeature("history");
    const ready = useLateSelector(selectHistoryStatus) === "ready";
    const all = useLateSelector(selectNights);
    const visible = useLateSelector(selectVisibleNights);
    const shown = use(ShownContext);
    const any = all.length > 0;

    const empty = (
        <Card>
            <EmptyState
                icon="moon"
                title={t("sleep.empty.title")}
                body={t("sleep.empty.body")}
            >
                <Button
                    title={t("sleep.empty.import")}
                    onPress={() => router.push("/data")}
                />
            </EmptyState>
        </Card>
    );
    const trends = (
        <Group gap="m">
            <TrendCard />
            <SnoringLink />
        </Group>
    );
    const rest = (
        <Group gap="m">
            <HistoryGate>
                {any && <PremiumGate feature="history" preview={<StageSketch />} />}
                <OlderNights nights={all.slice(visible.length)} />
            </HistoryGate>
        </Group>
    );

    return (
        <Screen
            tab
            title={t("common.tabs.sleep")}
            right={
                <IconButton icon="add" label={t("sleep.editor.add")} onPress={addNight} />
            }
            list={{
                data: shown ? visible : visible.slice(0, ABOVE_THE_FOLD),
                renderItem: ({ item }) => <NightRow night={item} withStages={allowed} />,
                initialNumToRender: 2 * ABOVE_THE_FOLD,
                maxToRenderPerBatch: 3,
                windowSize: 3,
                ListHeaderComponent: any && allowed ? trends : null,
                ListEmptyComponent: ready ? empty : null,
                ListFooterComponent: rest
            }}
        />
    );
};

export default SleepScreen;

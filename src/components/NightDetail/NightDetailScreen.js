import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/Shared/IconButton";
import Later from "@/components/Shared/Later";
import PremiumGate from "@/components/Shared/PremiumGate";
import Screen from "@/components/Shared/Screen";
import NightSounds from "@/components/Sounds/NightSounds";
import { useNightDate } from "@/hooks/useNightDate";
import { useRouteNight } from "@/hooks/useRouteNight";
import { useStored } from "@/hooks/useStored";
import { epochsKey } from "@/state/storage/keys";
import { PackedEpochs } from "@/utils/sleep/epochCodec";

import ClosedNight from "./ClosedNight";
import DeleteNight from "./DeleteNight";
import NotesCard from "./NotesCard";
import Remarks from "./Remarks";
import StagesCard from "./StagesCard";
import SummaryCard from "./SummaryCard";
import TimelineCard from "./TimelineCard";

const NightDetailScreen = () => {
    const { t } = useTranslation();
    const dateOf = useNightDate();
    const { id, night, visible } = useRouteNight();
    const epochs = useStored(epochsKey(id), PackedEpochs, night);
    // What lies below the timeline would jump when it arrives.
    const waiting = epochs.status === "loading";

    if (!visible) return <ClosedNight night={night} />;

    const edit = () => router.push({ pathname: "/sleep/edit", params: { id: night.id } });
    const { stageMinutes } = night.summary;
    return (
        <Screen
            back="/sleep"
            title={dateOf(night)}
            right={
                <IconButton
                    icon="create-outline"
                    size={24}
                    label={t("sleep.editor.edit")}
                    onPress={edit}
                />
            }
        >
            <SummaryCard night={night} />
            <Remarks night={night} />
            {night.origin === "tracked" && (
                <PremiumGate feature="history">
                    <TimelineCard night={night} epochs={epochs} />
                    <Later waiting={waiting}>
                        {stageMinutes && <StagesCard minutes={stageMinutes} />}
                    </Later>
                </PremiumGate>
            )}
            <Later waiting={waiting}>
                <NightSounds night={night} />
                <NotesCard night={night} onEdit={edit} />
                <DeleteNight id={night.id} />
            </Later>
        </Screen>
    );
};

export default NightDetailScreen;

import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import PageLinks from "@/components/About/PageLinks";
import PlaceRow from "@/components/Place/PlaceRow";
import Later from "@/components/Shared/Later";
import ListCard from "@/components/Shared/ListCard";
import OnceShown from "@/components/Shared/OnceShown";
import Row from "@/components/Shared/Row";
import Screen from "@/components/Shared/Screen";
import SoundSettings from "@/components/Sounds/SoundSettings";

import ChronotypeCard from "./ChronotypeCard";
import EraseRow from "./EraseRow";
import LanguageRow from "./LanguageRow";
import PremiumCard from "./PremiumCard";
import StorageRow from "./StorageRow";

const ProfileScreen = () => {
    const { t } = useTranslation();
    const goal = useSelector((state) => state.settings.goal);

    return (
        <Screen tab title={t("common.tabs.profile")}>
            <ChronotypeCard />
            <Later>
                <ListCard>
                    <PlaceRow />
                    <Row
                        icon="flag-outline"
                        title={t("profile.goal")}
                        detail={t(`onboarding.goals.${goal}.name`)}
                        onPress={() => router.push("/onboarding?only=goal")}
                    />
                    <LanguageRow />
                </ListCard>
                <SoundSettings />
            </Later>
            <OnceShown>
                <PremiumCard />
                <ListCard>
                    <Row
                        icon="swap-vertical-outline"
                        title={t("transfer.title")}
                        onPress={() => router.push("/data")}
                    />
                    <StorageRow />
                    <EraseRow />
                </ListCard>
                <ListCard>
                    <Row
                        icon="play-circle-outline"
                        title={t("profile.replay")}
                        onPress={() => router.push("/onboarding")}
                    />
                    <PageLinks />
                </ListCard>
            </OnceShown>
        </Screen>
    );
};

export default ProfileScreen;

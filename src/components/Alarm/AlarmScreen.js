import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import GoToBedBar from "@/components/Night/GoToBedBar";
import TravelQuestion from "@/components/Place/TravelQuestion";
import AlarmAdvice from "@/components/Ringing/AlarmAdvice";
import TrackFailureNote from "@/components/Ringing/TrackFailureNote";
import Card from "@/components/Shared/Card";
import Screen from "@/components/Shared/Screen";
import { selectPlace } from "@/state/selectors/settingsSelectors";

import AlarmNotices from "./AlarmNotices";
import ClassicAlarms from "./ClassicAlarms";
import NoPlaceCard from "./NoPlaceCard";
import PauseRow from "./PauseRow";
import SunriseCard from "./SunriseCard";
import TestAlarmRow from "./TestAlarmRow";

const AlarmScreen = () => {
    const { t } = useTranslation();
    const place = useSelector(selectPlace);

    return (
        <Screen tab title={t("common.tabs.alarm")} footer={<GoToBedBar />}>
            <AlarmNotices />
            <TrackFailureNote />
            <TravelQuestion />
            {place ? <SunriseCard /> : <NoPlaceCard />}
            <AlarmAdvice />
            <ClassicAlarms />
            <Card>
                <PauseRow />
                <TestAlarmRow />
            </Card>
        </Screen>
    );
};

export default AlarmScreen;

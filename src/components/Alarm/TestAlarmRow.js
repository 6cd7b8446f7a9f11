import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Row from "@/components/Shared/Row";
import { testAlarm } from "@/state/actions/alarmActions";

const TestAlarmRow = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();

    return (
        <Row
            icon="notifications-outline"
            title={t("alarm.test.title")}
            detail={t("alarm.test.detail")}
            onPress={() => dispatch(testAlarm())}
        />
    );
};

export default TestAlarmRow;

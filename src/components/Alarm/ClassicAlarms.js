import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Row from "@/components/Shared/Row";
import Text from "@/components/Shared/Text";
import { useFeature } from "@/hooks/useFeature";
import { selectAlarms } from "@/state/selectors/alarmSelectors";
import { space } from "@/theme";

import ClassicAlarm from "./ClassicAlarm";

const byTime = (a, b) => a.hour - b.hour || a.minute - b.minute;

const ClassicAlarms = () => {
    const { t } = useTranslation();
    const alarms = useSelector(selectAlarms);
    const { allowed, offer } = useFeature("alarms");

    return (
        <Group>
            <Group row wrap spread style={styles.heading}>
                <Text variant="heading" role="heading" aria-level={2}>
                    {t("alarm.classic.title")}
                </Text>
                <Button
                    variant="plain"
                    icon="add"
                    title={t("alarm.classic.add")}
                    onPress={allowed ? () => router.navigate("/alarm/new") : offer}
                />
            </Group>
            {[...alarms].sort(byTime).map((alarm) => (
                <ClassicAlarm key={alarm.id} alarm={alarm} />
            ))}
            {alarms.length === 0 && (
                <Card>
                    <Row
                        icon="alarm-outline"
                        title={t("alarm.classic.empty.title")}
                        detail={t("alarm.classic.empty.body")}
                    />
                </Card>
            )}
        </Group>
    );
};

const styles = StyleSheet.create({ heading: { paddingLeft: space.xs, rowGap: 0 } });

export default ClassicAlarms;

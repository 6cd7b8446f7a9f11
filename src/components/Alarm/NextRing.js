import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { skipNext, unskip } from "@/state/actions/alarmActions";
import { selectNextBySource } from "@/state/selectors/alarmSelectors";
import { selectNow, selectZone } from "@/state/selectors/deviceSelectors";
import { TARGET, space } from "@/theme";
import { minuteOf } from "@/utils/alarms/occurrence";
import { DAY } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

/** When an alarm rings next, and the way to skip that ring or take the skip back. */
const NextRing = ({ source, name, repeats }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const format = useFormat();
    const now = useSelector(selectNow);
    const zone = useSelector(selectZone);
    const { next, skippedAt } = useSelector(selectNextBySource)[source] ?? {};
    if (!next && !skippedAt) return null;

    const dateOf = (at) => format.date(localDay(at, zone));
    const wordsFor = ({ at }) =>
        at - now <= DAY
            ? t("alarm.next.in", {
                  duration: format.duration(Math.max(1, minuteOf(at) - minuteOf(now)))
              })
            : t("alarm.next.on", { date: dateOf(at) });
    // Beside a snooze, "Skip next" would seem to mean it and cost tomorrow's alarm.
    const canSkip = repeats && !next?.snoozed;
    const action = skippedAt ? "undo" : "skip";

    return (
        <Group row wrap spread style={styles.line}>
            <Group gap="xs" style={styles.words}>
                {skippedAt && (
                    <Text variant="caption">
                        {t("alarm.next.skipped", { date: dateOf(skippedAt) })}
                    </Text>
                )}
                {next && <Text variant="label">{wordsFor(next)}</Text>}
            </Group>
            {(canSkip || skippedAt) && (
                <Button
                    variant="plain"
                    title={t(`alarm.next.actions.${action}`)}
                    aria-label={t(`alarm.next.labels.${action}`, { name })}
                    onPress={() => dispatch((skippedAt ? unskip : skipNext)(source))}
                    style={styles.button}
                />
            )}
        </Group>
    );
};

const styles = StyleSheet.create({
    line: { minHeight: TARGET, rowGap: 0 },
    words: { maxWidth: "100%", paddingVertical: space.s },
    button: { minHeight: TARGET, paddingHorizontal: 0 }
});

export default NextRing;

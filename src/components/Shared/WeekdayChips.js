import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { useFormat } from "@/hooks/useFormat";
import { selectFirstWeekday } from "@/state/selectors/deviceSelectors";
import { weekFrom } from "@/utils/time/week";

import Chip from "./Chip";
import Group from "./Group";

/** Picks any days of the week. `value` holds them, from 0 for Sunday. */
const WeekdayChips = ({ label, value, onChange }) => {
    const format = useFormat();
    const week = weekFrom(useSelector(selectFirstWeekday));

    const flip = (day) =>
        onChange(
            value.includes(day)
                ? value.filter((other) => other !== day)
                : [...value, day].sort()
        );

    return (
        <Group row wrap style={styles.week} role="group" aria-label={label}>
            {week.map((day) => (
                <Chip
                    key={day}
                    title={format.weekday(day, "min")}
                    aria-label={format.weekday(day, "long")}
                    selected={value.includes(day)}
                    onPress={() => flip(day)}
                    style={styles.day}
                />
            ))}
        </Group>
    );
};

const styles = StyleSheet.create({
    week: { gap: 2 },
    day: { flexGrow: 1, paddingHorizontal: 0 }
});

export default WeekdayChips;

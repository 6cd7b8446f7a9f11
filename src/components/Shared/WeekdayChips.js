import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { useFormat } from "@/hooks/useFormat";
import { selectFirstWeekday } from "@/state/selectors/deviceSelectors";
import { TARGET, space } from "@/theme";
import { weekFrom } from "@/utils/time/week";

import Chip from "./Chip";
import Group from "./Group";

/** Picks any days of the week. `value` holds them, from 0 for Sunday. */
const WeekdayChips = ({ label, value, onChange }) => {
    const format = useFormat();
    const week = weekFrom(useSelector(selectFirstWeekday));
    // Where seven targets do not fit in a row, they stand as four and three.
    const [narrow, setNarrow] = useState(false);
    const measure = ({ nativeEvent: { layout } }) => setNarrow(layout.width < 7 * TARGET);

    const flip = (day) =>
        onChange(
            value.includes(day)
                ? value.filter((other) => other !== day)
                : [...value, day].sort()
        );

    return (
        <Group
            row
            wrap
            style={narrow ? styles.rows : styles.week}
            onLayout={measure}
            role="group"
            aria-label={label}
        >
            {week.map((day) => (
                <Chip
                    key={day}
                    title={format.weekday(day, "min")}
                    aria-label={format.weekday(day, "long")}
                    selected={value.includes(day)}
                    onPress={() => flip(day)}
                    style={[styles.day, narrow && styles.quarter]}
                />
            ))}
        </Group>
    );
};

const styles = StyleSheet.create({
    week: { gap: 0, justifyContent: "space-between" },
    rows: { gap: space.xs },
    day: { width: "13.6%", paddingHorizontal: 0 },
    quarter: { width: "23.6%" }
});

export default WeekdayChips;

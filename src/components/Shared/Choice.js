import { StyleSheet } from "react-native";

import { space } from "@/theme";

import Chip from "./Chip";
import Group from "./Group";

/** One of a few `{ value, title }` options, side by side. */
const Choice = ({ label, options, value, onChange, dim }) => (
    <Group row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
            <Chip
                key={option.value}
                role="radio"
                title={option.title}
                selected={option.value === value}
                dim={dim}
                onPress={() => onChange(option.value)}
                style={styles.option}
            />
        ))}
    </Group>
);

const styles = StyleSheet.create({
    option: { flexGrow: 1, paddingHorizontal: space.xs }
});

export default Choice;

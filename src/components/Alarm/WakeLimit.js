import { StyleSheet } from "react-native";

import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import Toggle from "@/components/Shared/Toggle";
import { useServices } from "@/hooks/useServices";

const WakeLimit = ({ label, timeLabel, minute, suggested, onChange }) => {
    const { TimeInput } = useServices().pickers;
    const isSet = minute !== null;

    return (
        <Group row wrap>
            <Text variant="label" style={styles.label}>
                {label}
            </Text>
            <Group row spread gap="m" style={isSet && styles.controls}>
                {isSet && (
                    <TimeInput label={timeLabel} minute={minute} onChange={onChange} />
                )}
                <Toggle
                    label={label}
                    value={isSet}
                    onChange={(on) => onChange(on ? suggested : null)}
                />
            </Group>
        </Group>
    );
};

const styles = StyleSheet.create({
    // One width for both limits, so that they wrap together.
    label: { flexGrow: 100, flexBasis: 96 },
    controls: { flexGrow: 1 }
});

export default WakeLimit;

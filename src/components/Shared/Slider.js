import NativeSlider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TARGET, colors, radius } from "@/theme";
import { clamp } from "@/utils/numbers";

import Group from "./Group";
import IconButton from "./IconButton";

/** A slider between two step buttons, because a thumb cannot hit an exact value. */
const Slider = ({ label, value, valueText, min, max, step, onChange }) => {
    const { t } = useTranslation();
    const stepButton = (icon, name, by) => (
        <IconButton
            icon={icon}
            size={22}
            label={name}
            style={styles.step}
            onPress={() => onChange(clamp(value + by, min, max))}
        />
    );

    return (
        <Group row>
            {stepButton("remove", t("common.slider.decrease", { label }), -step)}
            <NativeSlider
                aria-label={label}
                aria-valuemin={min}
                aria-valuemax={max}
                aria-valuenow={value}
                aria-valuetext={valueText}
                accessibilityLabel={label}
                // The library takes a value of 0 for none, so the range starts there.
                value={value - min}
                maximumValue={max - min}
                step={step}
                onValueChange={(fromMin) => onChange(min + fromMin)}
                tapToSeek
                thumbTintColor={colors.accent}
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={colors.outline}
                style={styles.slider}
            />
            {stepButton("add", t("common.slider.increase", { label }), step)}
        </Group>
    );
};

const styles = StyleSheet.create({
    slider: { flex: 1, height: TARGET },
    step: { borderRadius: radius.round, backgroundColor: colors.fill }
});

export default Slider;

import { StyleSheet } from "react-native";

import { colors, space } from "@/theme";

import Card from "./Card";
import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

/** One of a few choices that each need a sentence. */
const Option = ({ selected, onPress, ...row }) => (
    <Touchable role="radio" aria-checked={selected} onPress={onPress}>
        <Card style={[styles.option, selected && styles.selected]}>
            <Row
                {...row}
                right={
                    <Icon
                        name={selected ? "checkmark-circle" : "ellipse-outline"}
                        tone={selected ? "accent" : "muted"}
                    />
                }
            />
        </Card>
    </Touchable>
);

const styles = StyleSheet.create({
    option: { borderWidth: 1.5, paddingVertical: space.s },
    selected: { borderColor: colors.accent }
});

export default Option;

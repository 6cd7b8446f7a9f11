import { StyleSheet } from "react-native";

import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, label, tone, size = 28, style, ...rest }) => (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
        <Icon name={icon} size={size} tone={tone} />
    </Touchable>
);

const styles = StyleSheet.create({ button: { alignItems: "center" } });

export default IconButton;

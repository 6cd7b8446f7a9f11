import { View } from "react-native";

import Text from "./Text";

/** A figure under its name. */
const Stat = ({ label, value, variant = "heading", tone, center, ...rest }) => (
    <View accessible {...rest}>
        <Text variant="caption" center={center}>
            {label}
        </Text>
        <Text variant={variant} tone={tone} center={center}>
            {value}
        </Text>
    </View>
);

export default Stat;

import { Text } from "react-native-svg";

import { colors } from "@/theme";

/** It takes its font from the Chart around it. */
const ChartLabel = ({ anchor = "middle", fill = colors.muted, ...rest }) => (
    <Text textAnchor={anchor} fill={fill} {...rest} />
);

export default ChartLabel;

import { Text } from "react-native-svg";

import { colors, fonts } from "@/theme";

const ChartLabel = ({ anchor = "middle", fill = colors.muted, ...rest }) => (
    <Text
        textAnchor={anchor}
        fill={fill}
        fontFamily={fonts.medium}
        fontSize={11}
        {...rest}
    />
);

export default ChartLabel;

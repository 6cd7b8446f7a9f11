import { useState } from "react";
import { View, useWindowDimensions } from "react-native";
import Svg, { G } from "react-native-svg";

import { column, fonts, space } from "@/theme";

const MARGIN = { left: 0, right: 0, top: 8, bottom: 24 };

/**
 * A drawing as wide as its parent. `children` is given the plot area inside the margins,
 * `{ left, right, top, bottom, width }`. `label` says in words what the drawing shows.
 */
const Chart = ({ label, height, margin, children, ...rest }) => {
    // A card's inner width, so that the first frame is already right.
    const guess =
        Math.min(useWindowDimensions().width, column.maxWidth) - 4 * space.l - 2;
    const [width, setWidth] = useState(guess);
    const { left, right, top, bottom } = { ...MARGIN, ...margin };

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={{ height }}
            onLayout={({ nativeEvent: { layout } }) =>
                layout.width && setWidth(layout.width)
            }
            {...rest}
        >
            <Svg width="100%" height={height} aria-hidden>
                <G fontFamily={fonts.medium} fontSize={11}>
                    {children({
                        left,
                        right: width - right,
                        top,
                        bottom: height - bottom,
                        width
                    })}
                </G>
            </Svg>
        </View>
    );
};

export default Chart;

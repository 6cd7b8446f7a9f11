import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const HEIGHT = 30;
const STEP = 4;

const barAt = (share, index) => {
    const length = 2 + share * (HEIGHT - 2);
    return `M${(index + 0.5) * STEP} ${(HEIGHT - length) / 2}v${length}`;
};

const Waveform = ({ heights, color }) => (
    <View aria-hidden style={styles.frame}>
        <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${heights.length * STEP} ${HEIGHT}`}
            preserveAspectRatio="none"
        >
            <Path d={heights.map(barAt).join("")} stroke={color} strokeWidth={2} />
        </Svg>
    </View>
);

// It takes what the words leave, so large text squeezes the drawing first.
const styles = StyleSheet.create({ frame: { flex: 100, maxWidth: 128 } });

export default Waveform;

import { StyleSheet, useWindowDimensions } from "react-native";

import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";

import ScoreRing from "./ScoreRing";

const NARROWEST_LINE = 116;

/** A score beside the sentence that explains it, or above it when the text is large. */
const Score = ({ score, large, children }) => {
    const flexBasis = NARROWEST_LINE * useWindowDimensions().fontScale;
    return (
        <Group row wrap gap="l">
            <ScoreRing score={score} large={large} />
            <Text style={[styles.reason, { flexBasis }]}>{children}</Text>
        </Group>
    );
};

const styles = StyleSheet.create({ reason: { flexGrow: 1 } });

export default Score;

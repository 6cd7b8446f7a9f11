import { StyleSheet } from "react-native";

import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";

import ScoreRing from "./ScoreRing";

/** A score beside the sentence that explains it. */
const Score = ({ score, large, children }) => (
    <Group row wrap gap="l">
        <ScoreRing score={score} large={large} />
        <Text style={styles.reason}>{children}</Text>
    </Group>
);

const styles = StyleSheet.create({ reason: { flexGrow: 1, flexBasis: 150 } });

export default Score;

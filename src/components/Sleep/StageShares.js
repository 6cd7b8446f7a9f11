import { StyleSheet, View } from "react-native";

import { colors, radius } from "@/theme";
import { STAGES } from "@/utils/model/night";

/** A thin bar of how the night divides between the stages. */
const StageShares = ({ minutes }) => (
    <View style={styles.bar}>
        {STAGES.filter((stage) => minutes[stage]).map((stage) => (
            <View
                key={stage}
                style={[styles.share, fills[stage], { flexGrow: minutes[stage] }]}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({
    bar: { flexDirection: "row", height: 5, gap: 2 },
    share: { borderRadius: radius.round }
});

const fills = StyleSheet.create(
    Object.fromEntries(
        STAGES.map((stage) => [stage, { backgroundColor: colors.stages[stage] }])
    )
);

export default StageShares;

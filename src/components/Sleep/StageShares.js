import { StyleSheet, View } from "react-native";

import { colors, radius } from "@/theme";
import { STAGES } from "@/utils/model/night";

/** A thin bar of how the night divides between the stages. */
const StageShares = ({ minutes }) => (
    <View style={styles.bar}>
        {STAGES.map((stage) => (
            <View
                key={stage}
                style={{
                    flexGrow: minutes[stage],
                    backgroundColor: colors.stages[stage]
                }}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        height: 5,
        borderRadius: radius.round,
        overflow: "hidden"
    }
});

export default StageShares;

import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import Group from "@/components/Shared/Group";
import { selectNow } from "@/state/selectors/deviceSelectors";
import { column, space } from "@/theme";
import { driftAt } from "@/utils/sleep/drift";

import NextWake from "./NextWake";
import NightActions from "./NightActions";
import NightStatus from "./NightStatus";

const REACH = { x: 6, y: 6 };

const NightSill = ({ session }) => {
    const { bottom } = useSafeAreaInsets();
    const now = useSelector(selectNow);

    return (
        <Group
            gap="xl"
            style={[
                styles.sill,
                { marginBottom: bottom, transform: driftAt(now, REACH) }
            ]}
        >
            {!session.end && <NextWake />}
            <NightStatus session={session} />
            {!session.end && <NightActions session={session} />}
        </Group>
    );
};

const styles = StyleSheet.create({
    // Narrower than the screen, so that it has room to drift.
    sill: { ...column, width: "86%", maxWidth: 392, paddingVertical: space.xl }
});

export default NightSill;

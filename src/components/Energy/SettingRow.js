import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Row from "@/components/Shared/Row";
import Sheet from "@/components/Shared/Sheet";
import { colors, space } from "@/theme";

/** The setting that a card's figure rests on. Its controls, `children`, open in a sheet. */
const SettingRow = ({ title, detail, children }) => {
    const [open, setOpen] = useState(false);
    return (
        <View style={styles.setting}>
            <Row title={title} detail={detail} onPress={() => setOpen(true)} />
            <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
                {children}
            </Sheet>
        </View>
    );
};

const styles = StyleSheet.create({
    setting: {
        paddingTop: space.s,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.line
    }
});

export default SettingRow;

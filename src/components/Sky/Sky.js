import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectSkyColors } from "@/state/selectors/skySelectors";
import { colors } from "@/theme";

import SkyLayer from "./SkyLayer";

/** The real sky at the user's place, behind its children. Each new one fades in. */
const Sky = ({ style, children, ...rest }) => {
    const current = useSelector(selectSkyColors);
    const [layers, setLayers] = useState([current]);
    if (layers.at(-1) !== current) setLayers([layers.at(-1), current]);

    return (
        <View style={[styles.sky, style]} {...rest}>
            {layers.map((layer, index) => (
                <SkyLayer key={layer.join()} colors={layer} fades={index > 0} />
            ))}
            {GROUND}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    sky: { flex: 1, backgroundColor: colors.night },
    ground: { position: "absolute", left: 0, right: 0, bottom: 0, height: "20%" }
});

// One element for every page, so that React never draws it again.
const GROUND = (
    <LinearGradient colors={["transparent", colors.scrim]} style={styles.ground} />
);

export default Sky;

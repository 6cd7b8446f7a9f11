import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Text from "@/components/Shared/Text";
import Time from "@/components/Shared/Time";
import { useFormat } from "@/hooks/useFormat";
import { selectNow, selectToday, selectZone } from "@/state/selectors/deviceSelectors";
import { nameOf } from "@/utils/alarms/wording";
import { localMinute } from "@/utils/time/zone";

/** Long labels and large text scroll here, so that they never push the buttons away. */
const RingHeading = ({ occurrence }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const today = useSelector(selectToday);
    const minute = useSelector((state) =>
        localMinute(selectNow(state), selectZone(state))
    );

    return (
        <ScrollView
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.heading}
        >
            <Time minute={minute} variant="hero" center />
            <Text variant="heading" role="heading" aria-level={1} center>
                {nameOf(t, occurrence)}
            </Text>
            <Text variant="caption" center>
                {format.date(today)}
            </Text>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    scroller: { flexGrow: 1, flexShrink: 1, zIndex: 1 },
    heading: { flexGrow: 1, justifyContent: "center", gap: 2 }
});

export default RingHeading;

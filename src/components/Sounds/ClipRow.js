import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/Shared/Icon";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { colors, radius } from "@/theme";
import { toMs } from "@/utils/time/units";

import SwipeToDelete from "./SwipeToDelete";
import Waveform from "./Waveform";

const ClipRow = ({ clip, zone, isPlaying, onPlay, onStop, onDelete }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const color = isPlaying ? colors.accent : colors.sounds[clip.type];
    const words = {
        type: t(`sounds.types.${clip.type}`),
        time: format.time(toMs(clip.t), zone),
        length: format.seconds(clip.durationSec)
    };

    return (
        <SwipeToDelete
            label={
                isPlaying ? t("sounds.clips.stop", words) : t("sounds.clips.play", words)
            }
            deleteLabel={t("sounds.clips.delete", words)}
            onPress={isPlaying ? onStop : onPlay}
            onDelete={onDelete}
        >
            <View style={[styles.disc, { backgroundColor: color }]}>
                <Icon name={isPlaying ? "stop" : "play"} size={18} tone="onAccent" />
            </View>
            <View style={styles.words}>
                <Text variant="label">{words.type}</Text>
                <Text variant="caption">{t("sounds.clips.detail", words)}</Text>
            </View>
            <Waveform heights={clip.waveform} color={color} />
        </SwipeToDelete>
    );
};

const styles = StyleSheet.create({
    disc: {
        alignItems: "center",
        justifyContent: "center",
        width: 36,
        height: 36,
        borderRadius: radius.round
    },
    words: { flexGrow: 1, flexShrink: 1, minWidth: 96 }
});

export default ClipRow;

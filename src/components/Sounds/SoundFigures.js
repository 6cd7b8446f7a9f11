import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Group from "@/components/Shared/Group";
import Notice from "@/components/Shared/Notice";
import Stat from "@/components/Shared/Stat";
import Text from "@/components/Shared/Text";
import { useSoundFormat } from "@/hooks/useSoundFormat";
import { colors, space } from "@/theme";
import { SOUND_TYPES } from "@/utils/model/night";
import { isHeardBeyond, isPartlyHeard } from "@/utils/sound/coverage";

const SoundFigures = ({ night }) => {
    const { t } = useTranslation();
    const word = useSoundFormat();
    const { sounds } = night;
    const heard = { duration: word.minutes(sounds.heardSec / 60) };
    const secondsOf = (type) => sounds[`${type}Sec`];

    return (
        <>
            <Group row wrap gap="m">
                {SOUND_TYPES.filter((type) => secondsOf(type) !== null).map((type) => (
                    <Stat
                        key={type}
                        label={t(`sounds.types.${type}`)}
                        value={
                            secondsOf(type)
                                ? word.minutes(secondsOf(type) / 60)
                                : t("sounds.noneHeard")
                        }
                        style={[styles.total, { borderColor: colors.sounds[type] }]}
                    />
                ))}
            </Group>
            {sounds.snoreDb !== null && (
                <Group gap="xs">
                    <Stat
                        label={t("sounds.loudness.label")}
                        value={word.db(sounds.snoreDb)}
                    />
                    <Text variant="caption">{t("sounds.loudness.note")}</Text>
                </Group>
            )}
            {isPartlyHeard(night) && <Notice body={t("sounds.partly", heard)} />}
            {isHeardBeyond(night) && <Notice body={t("sounds.beyond", heard)} />}
        </>
    );
};

const styles = StyleSheet.create({
    total: { flexGrow: 1, paddingLeft: space.s, borderLeftWidth: 3 }
});

export default SoundFigures;

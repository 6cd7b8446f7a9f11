import { useTranslation } from "react-i18next";

import Group from "@/components/Shared/Group";
import Icon from "@/components/Shared/Icon";
import Row from "@/components/Shared/Row";
import { usePreview } from "@/hooks/usePreview";

/** Choosing a sound plays it, and choosing it again stops it. */
const SoundList = ({ sounds, value, onChange }) => {
    const { t } = useTranslation();
    const { playingId, play, stop } = usePreview();

    const choose = ({ id, source }) => {
        onChange(id);
        if (id === playingId) stop();
        else play(id, source);
    };

    return (
        <Group gap="xs" role="radiogroup" aria-label={t("alarm.sound.title")}>
            {sounds.map((sound) => (
                <Row
                    key={sound.id}
                    role="radio"
                    aria-checked={sound.id === value}
                    icon={sound.id === value ? "radio-button-on" : "radio-button-off"}
                    tone={sound.id === value ? "accent" : undefined}
                    title={sound.name}
                    right={
                        sound.id === playingId ? (
                            <Icon name="stop-circle" tone="accent" />
                        ) : (
                            <Icon name="play-circle-outline" tone="muted" />
                        )
                    }
                    onPress={() => choose(sound)}
                />
            ))}
        </Group>
    );
};

export default SoundList;

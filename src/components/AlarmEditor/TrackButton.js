import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Button from "@/components/Shared/Button";
import Text from "@/components/Shared/Text";
import { useFeature } from "@/hooks/useFeature";
import { useServices } from "@/hooks/useServices";
import { chooseTrack } from "@/state/actions/soundActions";
import { DEFAULT_TONE } from "@/utils/model/alarm";

const TrackButton = ({ onChosen, onLeave }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { audio } = useServices();
    const { allowed, offer } = useFeature("ownTrack");
    const [busy, setBusy] = useState(false);

    const choose = async () => {
        if (!allowed) {
            onLeave();
            return offer();
        }
        setBusy(true);
        audio.stop("preview");
        const soundId = await dispatch(chooseTrack());
        setBusy(false);
        if (soundId) onChosen(soundId);
    };

    return (
        <>
            <Button
                icon={allowed ? "folder-open-outline" : "lock-closed"}
                title={t("alarm.sound.chooseTrack")}
                busy={busy}
                onPress={choose}
            />
            <Text variant="caption" center>
                {t("alarm.sound.trackNote", { tone: t(`alarm.tones.${DEFAULT_TONE}`) })}
            </Text>
        </>
    );
};

export default TrackButton;

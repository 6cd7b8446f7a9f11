import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Row from "@/components/Shared/Row";
import Sheet from "@/components/Shared/Sheet";
import { removeUnusedTracks } from "@/state/actions/soundActions";
import { selectTracks } from "@/state/selectors/soundSelectors";
import { DEFAULT_TONE, TONE_IDS } from "@/utils/model/alarm";

import SoundList from "./SoundList";
import TrackButton from "./TrackButton";

const SoundField = ({ value, onChange }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const tracks = useSelector(selectTracks);
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);

    // Only once the editor has closed is it known whether a new track was kept.
    useEffect(() => () => void dispatch(removeUnusedTracks()), [dispatch]);

    const sounds = [
        ...TONE_IDS.map((id) => ({
            id,
            name: t(`alarm.tones.${id}`),
            source: { tone: id }
        })),
        ...tracks.map(({ id, name, fileUri }) => ({ id, name, source: { fileUri } }))
    ];
    const find = (soundId) => sounds.find(({ id }) => id === soundId);
    const chosen = find(value) ?? find(DEFAULT_TONE);

    return (
        <>
            <Row
                icon="musical-notes-outline"
                title={t("alarm.sound.title")}
                detail={chosen.name}
                onPress={() => setOpen(true)}
            />
            <Sheet visible={open} title={t("alarm.sound.title")} onClose={close}>
                <SoundList sounds={sounds} value={chosen.id} onChange={onChange} />
                <TrackButton onChosen={onChange} onLeave={close} />
            </Sheet>
        </>
    );
};

export default SoundField;

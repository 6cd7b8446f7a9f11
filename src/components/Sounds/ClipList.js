import { useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Button from "@/components/Shared/Button";
import Group from "@/components/Shared/Group";
import Notice from "@/components/Shared/Notice";
import Spinner from "@/components/Shared/Spinner";
import Text from "@/components/Shared/Text";
import { usePreview } from "@/hooks/usePreview";
import { useStored } from "@/hooks/useStored";
import { deleteClip } from "@/state/actions/clipActions";
import { clipsKey } from "@/state/storage/keys";
import { SoundLog } from "@/utils/model/clip";
import { clipsOf } from "@/utils/sound/clipLog";
import { isPartlyHeard } from "@/utils/sound/coverage";

import ClipRow from "./ClipRow";

const SHOWN_AT_FIRST = 6;

const ClipList = ({ night }) => {
    const { id, zone, sounds } = night;
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { playingId, play, stop } = usePreview();
    const [showsAll, setShowsAll] = useState(false);
    const [revision, reread] = useReducer((count) => count + 1, 0);
    const { status, value: log } = useStored(clipsKey(id), SoundLog, revision);

    if (status === "loading") return <Spinner />;
    if (status === "failed") {
        const retry = { title: t("common.actions.retry"), onPress: reread };
        return <Notice warning body={t("sounds.unreadable")} actions={[retry]} />;
    }

    const clips = log ? clipsOf(log, id) : [];
    const shown = showsAll ? clips : clips.slice(0, SHOWN_AT_FIRST);
    const wasQuiet =
        !(sounds.snoreSec || sounds.talkSec || sounds.noiseSec) && !isPartlyHeard(night);
    const whyNone = wasQuiet ? t("sounds.clips.quiet") : t("sounds.clips.gone");

    const remove = (clip) => {
        if (clip.id === playingId) stop();
        dispatch(deleteClip(clip)).then(reread);
    };

    return (
        <>
            {log?.clipsLost && <Notice body={t("sounds.clips.lost")} />}
            {clips.length > 0 && (
                <Group role="list" aria-label={t("sounds.clips.list")}>
                    {shown.map((clip) => (
                        <ClipRow
                            key={clip.id}
                            clip={clip}
                            zone={zone}
                            isPlaying={clip.id === playingId}
                            onPlay={() => play(clip.id, { fileUri: clip.fileUri })}
                            onStop={stop}
                            onDelete={() => remove(clip)}
                        />
                    ))}
                </Group>
            )}
            {shown.length < clips.length && (
                <Button
                    title={t("sounds.clips.showAll", { count: clips.length })}
                    onPress={() => setShowsAll(true)}
                />
            )}
            <Text variant="caption">
                {clips.length ? t("sounds.clips.hint") : whyNone}
            </Text>
        </>
    );
};

export default ClipList;

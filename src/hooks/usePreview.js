import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { toastShown } from "@/state/actions/toastActions";

import { useServices } from "./useServices";

/** Plays one tone, track or clip at a time, and falls silent when its screen is left. */
export const usePreview = () => {
    const { audio } = useServices();
    const dispatch = useDispatch();
    const [playingId, setPlayingId] = useState(null);

    const stop = useCallback(() => void audio.stop("preview"), [audio]);
    useFocusEffect(useCallback(() => stop, [stop]));

    const play = (id, source) => {
        audio
            .play("preview", source, { onEnd: () => setPlayingId(null) })
            .catch(() => dispatch(toastShown("common.unplayable")));
        setPlayingId(id);
    };

    return { playingId, play, stop };
};

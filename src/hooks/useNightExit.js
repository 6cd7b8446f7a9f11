import { router, useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useSelector } from "react-redux";

import { selectNight } from "@/state/selectors/nightSelectors";

/** Once the Session has closed, leads to its night, with the Sleep tab beneath it. */
export const useNightExit = (session) => {
    const [id] = useState(session?.id);
    const closed = !session;
    const saved = useSelector((state) => closed && selectNight(state, id) !== null);

    useFocusEffect(
        useCallback(() => {
            if (!closed) return;
            router.replace(saved ? "/sleep" : "/");
            if (saved) router.push(`/sleep/${id}`);
        }, [closed, saved, id])
    );
};

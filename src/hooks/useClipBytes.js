import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { listClipFiles } from "@/state/actions/clipActions";
import { sum } from "@/utils/numbers";

/** The size of all clips, or null while unknown. It is measured whenever the screen shows. */
export const useClipBytes = () => {
    const dispatch = useDispatch();
    const [bytes, setBytes] = useState(null);

    const measure = useCallback(() => {
        dispatch(listClipFiles()).then(
            (files) => setBytes(sum(files.map((file) => file.bytes))),
            () => setBytes(null)
        );
    }, [dispatch]);
    useFocusEffect(measure);

    return { bytes, measure };
};

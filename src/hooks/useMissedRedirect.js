import { addListener } from "@reduxjs/toolkit";
import { router } from "expo-router";
import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { oldRingOpened } from "@/state/actions/ringActions";

const showAlarmTab = (_, { getState }) => {
    if (getState().session) return;
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/");
};

/** Tapping an old notification leads to its note. A cold start lands there anyway. */
export const useMissedRedirect = () => {
    const dispatch = useDispatch();
    useEffect(() => {
        const stop = dispatch(
            addListener({ actionCreator: oldRingOpened, effect: showAlarmTab })
        );
        return () => stop();
    }, [dispatch]);
};

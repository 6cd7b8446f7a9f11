import { Redirect, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useStore } from "react-redux";

import { selectAlarms } from "@/state/selectors/alarmSelectors";
import { selectCanUse } from "@/state/selectors/premiumSelectors";
import { selectPlace } from "@/state/selectors/settingsSelectors";

import ClassicEditor from "./ClassicEditor";
import SunriseEditor from "./SunriseEditor";

const editorFor = (id, state) => {
    if (id === "sunrise") {
        return selectPlace(state) ? <SunriseEditor /> : <Redirect href="/place" />;
    }
    if (id === "new") {
        const allowed = selectCanUse(state, "alarms");
        return allowed ? <ClassicEditor /> : <Redirect href="/paywall?feature=alarms" />;
    }
    const alarm = selectAlarms(state).find((candidate) => candidate.id === id);
    return alarm ? <ClassicEditor key={id} alarm={alarm} /> : <Redirect href="/" />;
};

const AlarmEditorScreen = () => {
    const { id } = useLocalSearchParams();
    const store = useStore();

    // Decided on opening, or saving the one free alarm would lead to the paywall.
    return useMemo(() => editorFor(id, store.getState()), [id, store]);
};

export default AlarmEditorScreen;

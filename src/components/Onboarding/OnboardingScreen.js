import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useBackButton } from "@/hooks/useBackButton";
import { useGoBack } from "@/hooks/useGoBack";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { goalChanges } from "@/utils/alarms/goals";

import GoalStep from "./GoalStep";
import NotificationStep from "./NotificationStep";
import PlaceStep from "./PlaceStep";
import SunriseStep from "./SunriseStep";

const ALL_STEPS = [GoalStep, PlaceStep, SunriseStep, NotificationStep];
// A new goal can move the alarm, so it is never taken without showing the wake time.
const GOAL_STEPS = [GoalStep, SunriseStep];

const OnboardingScreen = () => {
    const dispatch = useDispatch();
    const goBack = useGoBack("/profile");
    const settings = useSelector(selectSettings);
    const steps = useLocalSearchParams().only === "goal" ? GOAL_STEPS : ALL_STEPS;
    const [index, setIndex] = useState(0);
    const [changes, setChanges] = useState(() => goalChanges(settings.goal, settings));

    const finish = () => {
        if (steps === GOAL_STEPS) return goBack();
        dispatch(settingsChanged({ onboarded: true }));
        router.dismissTo("/");
        router.push("/paywall");
    };
    const stepBack = index > 0 ? () => setIndex(index - 1) : null;
    useBackButton(stepBack);

    const Current = steps[index];
    return (
        <Current
            frame={{
                step: index + 1,
                total: steps.length,
                onBack: stepBack ?? (settings.onboarded && goBack)
            }}
            draft={{ ...settings, ...changes }}
            changes={changes}
            setChanges={setChanges}
            onNext={index + 1 < steps.length ? () => setIndex(index + 1) : finish}
        />
    );
};

export default OnboardingScreen;

import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { checkBedtime } from "@/state/actions/bedtimeCheckActions";
import { requestPermission } from "@/state/actions/deviceActions";
import { goToBed } from "@/state/actions/sessionActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectMicrophoneUnasked } from "@/state/selectors/sessionSelectors";

/**
 * The way into a night or a nap. `step` names the question on show, one at a time: "nap",
 * "microphone", or "check" with its `problems`.
 */
export const useGoToBed = () => {
    const dispatch = useDispatch();
    const microphoneUnasked = useSelector(selectMicrophoneUnasked);
    const [{ step, problems, napMin }, setQuestion] = useState({});

    const open = (minutes) => {
        setQuestion({});
        dispatch(goToBed(minutes));
    };

    const check = async (minutes) => {
        setQuestion({});
        const found = await dispatch(checkBedtime());
        if (found.length)
            setQuestion({ step: "check", problems: found, napMin: minutes });
        else open(minutes);
    };

    return {
        step,
        problems,
        beginNight: () =>
            microphoneUnasked ? setQuestion({ step: "microphone" }) : check(),
        answerMicrophone: async (wanted) => {
            if (wanted) await dispatch(requestPermission("microphone"));
            else dispatch(settingsChanged({ soundDetectionEnabled: false }));
            await check();
        },
        chooseNap: () => setQuestion({ step: "nap" }),
        beginNap: check,
        carryOn: () => open(napMin),
        cancel: () => setQuestion({})
    };
};

import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";

import { useGoBack } from "./useGoBack";

/**
 * Holds a form with unsaved edits on screen. Spread `question` on a DiscardQuestion, and
 * call `leave` after saving or deleting.
 */
export const useLeaveGuard = (dirty, home) => {
    const navigation = useNavigation();
    const goBack = useGoBack(home);
    const released = useRef(false);
    const [held, setHeld] = useState(null);

    usePreventRemove(dirty, ({ data }) =>
        released.current ? navigation.dispatch(data.action) : setHeld(data.action)
    );

    return {
        leave: () => {
            released.current = true;
            goBack();
        },
        question: {
            visible: held !== null,
            onCancel: () => setHeld(null),
            onConfirm: () => {
                setHeld(null);
                navigation.dispatch(held);
            }
        }
    };
};

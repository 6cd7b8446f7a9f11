import { useRef, useState } from "react";

import { useGoBack } from "./useGoBack";

/**
 * A form's copy of some fields. Spread `guard` on a LeaveGuard, and `field(name)` on a control.
 * `finish(task)` runs the task and leaves, once however often it is tapped. A form whose save
 * can be refused calls `leave` itself.
 */
export const useDraft = (fields, home) => {
    const goBack = useGoBack(home);
    const [initial] = useState(fields);
    const [draft, setDraft] = useState(fields);
    const left = useRef(false);

    const change = (patch) => setDraft((last) => ({ ...last, ...patch }));
    const leave = () => {
        left.current = true;
        goBack();
    };

    return {
        initial,
        draft,
        change,
        leave,
        guard: {
            dirty: JSON.stringify(draft) !== JSON.stringify(initial),
            isReleased: () => left.current
        },
        field: (name) => ({
            value: draft[name],
            onChange: (value) => change({ [name]: value })
        }),
        finish: (task) => {
            if (left.current) return;
            task();
            leave();
        }
    };
};

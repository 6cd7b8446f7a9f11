import { useRef, useState } from "react";

import { useLeaveGuard } from "./useLeaveGuard";

/**
 * A form's copy of some fields, guarded against being left unsaved. `field(name)` gives a
 * control its props. `finish(task)` runs the task and leaves, once however often it is tapped.
 * A form whose save can be refused calls `leave` itself.
 */
export const useDraft = (fields, home) => {
    const [initial] = useState(fields);
    const [draft, setDraft] = useState(fields);
    const { leave, question } = useLeaveGuard(
        JSON.stringify(draft) !== JSON.stringify(initial),
        home
    );
    const finished = useRef(false);
    const change = (patch) => setDraft((last) => ({ ...last, ...patch }));

    return {
        initial,
        draft,
        change,
        leave,
        question,
        field: (name) => ({
            value: draft[name],
            onChange: (value) => change({ [name]: value })
        }),
        finish: (task) => {
            if (finished.current) return;
            task();
            finished.current = true;
            leave();
        }
    };
};

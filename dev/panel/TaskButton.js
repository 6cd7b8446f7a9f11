import { useState } from "react";

/** Stays disabled until its task is done. */
const TaskButton = ({ task, label, children }) => {
    const [isBusy, setBusy] = useState(false);

    const run = () => {
        setBusy(true);
        task().finally(() => setBusy(false));
    };

    return (
        <button aria-label={label} disabled={isBusy} onClick={run}>
            {children}
        </button>
    );
};

export default TaskButton;

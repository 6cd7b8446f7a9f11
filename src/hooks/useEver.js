import { useState } from "react";

/** Whether a condition holds, or has held since the component mounted. */
export const useEver = (condition) => {
    const [held, setHeld] = useState(condition);
    if (condition && !held) setHeld(true);
    return held;
};

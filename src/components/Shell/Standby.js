import { useIsFocused } from "expo-router";
import { createContext, useEffect, useState } from "react";

/** Whether the hidden tabs stand ready to be shown. */
export const StandbyContext = createContext(false);

/** Hidden tabs get ready a frame after the chosen one shows, and rest under another page. */
const Standby = ({ children }) => {
    const uncovered = useIsFocused();
    const [standing, setStanding] = useState(false);

    useEffect(() => {
        const frame = requestAnimationFrame(() => setStanding(uncovered));
        return () => cancelAnimationFrame(frame);
    }, [uncovered]);

    return <StandbyContext value={standing}>{children}</StandbyContext>;
};

export default Standby;

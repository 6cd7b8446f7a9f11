import { createContext } from "react";

/** How far text may grow with the phone's text size. */
export const GrowthContext = createContext(2);

/** What cannot scroll away grows less, or it would leave the page no room. */
const Pinned = ({ children }) => <GrowthContext value={1.3}>{children}</GrowthContext>;

export default Pinned;

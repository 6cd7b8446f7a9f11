import { createContext, use } from "react";

/** False in a tab until it has been on screen. */
export const ShownContext = createContext(true);

/** Keeps what lies below the fold out of a hidden tab, where it would slow every navigation. */
const OnceShown = ({ children }) => use(ShownContext) && children;

export default OnceShown;

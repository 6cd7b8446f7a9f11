import { useDeferredValue } from "react";

/** Draws its children after the first paint, so that a screen opens at once. */
const Later = ({ waiting, children }) =>
    useDeferredValue(!waiting, false) ? children : null;

export default Later;

import { useDeferredValue } from "react";
import { useSelector } from "react-redux";

/**
 * A `useSelector` whose changes are drawn after anything urgent. Years of nights can arrive
 * at once, mostly while the tabs that draw them are hidden.
 */
export const useLateSelector = (selector) => useDeferredValue(useSelector(selector));

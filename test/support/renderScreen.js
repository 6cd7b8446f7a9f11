import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import Providers from "@/components/Shell/Providers";

import { startTestApp } from "./testApp";

const Blank = () => null;

/**
 * Renders an element at "/" over a real store and runtime. Other paths lead to a blank
 * page, so `expect(screen).toHavePathname(…)` works. Options go to `startTestApp`.
 */
export const renderScreen = async (element, options) => {
    const app = await startTestApp(options);
    const wrapper = ({ children }) => <Providers app={app}>{children}</Providers>;
    renderRouter({ index: () => element, "[...rest]": Blank }, { wrapper });
    await act(app.settle);

    const acting = (name) => (argument) => act(() => app[name](argument));
    const moves = ["advance", "advanceTo", "dispatch", "setPhone", "settle"];
    return { ...app, ...Object.fromEntries(moves.map((name) => [name, acting(name)])) };
};

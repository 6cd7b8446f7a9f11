import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Fragment } from "react";

import Providers from "@/components/Shell/Providers";

import { startTestApp } from "./testApp";

const Blank = () => null;

/** Renders routes, inside `Frame`, over a real store and runtime. */
export const renderRoutes = async (routes, options, Frame = Fragment) => {
    const app = await startTestApp(options);
    const wrapper = ({ children }) => (
        <Providers app={app}>
            <Frame>{children}</Frame>
        </Providers>
    );
    renderRouter(routes, { wrapper });
    await act(app.settle);

    const acting = (name) => (argument) => act(() => app[name](argument));
    const moves = ["advance", "advanceTo", "dispatch", "setPhone", "settle"];
    return { ...app, ...Object.fromEntries(moves.map((name) => [name, acting(name)])) };
};

/**
 * Renders an element at "/" over a real store and runtime. Other paths lead to a blank
 * page, so `expect(screen).toHavePathname(…)` works. Options go to `startTestApp`.
 */
export const renderScreen = (element, options) =>
    renderRoutes({ index: () => element, "[...rest]": Blank }, options);

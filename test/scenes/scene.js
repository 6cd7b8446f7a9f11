import { wordsOf } from "./steps";

/**
 * A state of the app: the options that it opens with, the steps that follow, and the key of
 * a text that `shows` once it is there.
 */
export const scene = (shows, given, ...steps) => ({ shows, given, steps });

/** Resolves once fonts are in and the page has stopped changing. */
export const settle = (page) =>
    page.evaluate(async () => {
        await document.fonts.ready;
        let before;
        do {
            before = document.body.innerHTML;
            await new Promise((resolve) => setTimeout(resolve, 80));
            await new Promise(requestAnimationFrame);
        } while (before !== document.body.innerHTML);
    });

/** Brings a fresh page to a scene, with the clock held, on a phone set to a language tag. */
export const play = async (app, { shows, given, steps }, tag) => {
    const american = tag === "en-US";
    await app.open({
        speed: 0,
        languageTags: [tag],
        hour12: american,
        firstWeekday: american ? 0 : 1,
        ...given
    });
    const words = await wordsOf(app.page, shows);

    for (const step of steps) await step(app);
    await app.page.getByText(words).filter({ visible: true }).first().waitFor();
    await settle(app.page);
};

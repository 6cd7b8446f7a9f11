import { rm } from "node:fs/promises";

import { play, settle } from "../../test/scenes/scene";
import { driveApp } from "../../test/support/browserApp";
import { contextOptions } from "../../test/support/browserOptions";

const TALLEST = 4000;

export const SIZES = {
    small: { width: 320, height: 568 },
    phone: { width: 390, height: 844 },
    tablet: { width: 820, height: 1180 }
};

/** Plays a scene in a fresh page, and hands the page to `shoot`. */
export const withScene = async (browser, { scene, tag, ...options }, shoot) => {
    const page = await browser.newPage({ ...contextOptions, ...options });
    try {
        await play(await driveApp(page), scene, tag);
        await page.evaluate(() => {
            document.activeElement.blur();
            document.querySelectorAll("*").forEach((element) => element.scrollTo(0, 0));
        });
        await shoot(page);
    } finally {
        await page.close();
    }
};

const hiddenHeight = (page) =>
    page.evaluate(() => {
        const layer = document.querySelector("[aria-modal=true]") ?? document.body;
        const heights = [...layer.querySelectorAll("div")]
            .filter((element) => element.checkVisibility({ visibilityProperty: true }))
            .filter((element) => getComputedStyle(element).overflowY === "auto")
            .map((element) => element.scrollHeight - element.clientHeight);
        return Math.max(0, ...heights);
    });

/** Writes `<stem>.png` and, if the screen scrolls, `<stem>.whole.png`. */
export const photograph = async (page, { width, height }, stem) => {
    const resize = (to) =>
        page.setViewportSize({ width, height: to }).then(() => settle(page));
    const grow = async () => {
        const hidden = await hiddenHeight(page);
        if (hidden) await resize(Math.min(TALLEST, page.viewportSize().height + hidden));
        return hidden > 0;
    };

    await resize(height);
    await page.screenshot({ path: `${stem}.png` });
    if (!(await grow())) return rm(`${stem}.whole.png`, { force: true });

    // A taller window can bring in pictures that a short one leaves out.
    await grow();
    await page.screenshot({ path: `${stem}.whole.png` });
};

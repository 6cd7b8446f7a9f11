// Makes assets/icons. Run it with `npm run script -- scripts/icons/index.js`.
import { chromium } from "@playwright/test";

import { findChromium } from "../../test/support/chromium";
import { ICONS } from "./drawings";

const drawIcons = async () => {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage();
    for (const [name, { size, svg }] of Object.entries(ICONS)) {
        await page.setViewportSize({ width: size, height: size });
        await page.setContent(`<body style="margin: 0">${svg}</body>`);
        await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
    }
    await browser.close();
};

drawIcons();

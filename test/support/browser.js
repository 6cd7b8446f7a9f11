import { test as base, expect } from "@playwright/test";

import { driveApp } from "./browserApp";

export { expect };

/** Playwright's `test`, with an `app` fixture. Anything that the page throws fails it. */
export const test = base.extend({
    app: async ({ page }, provide) => {
        const app = await driveApp(page);
        await provide(app);
        expect(app.errors).toEqual([]);
    }
});

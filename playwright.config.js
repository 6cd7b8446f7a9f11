const { defineConfig } = require("@playwright/test");

const { contextOptions, launchOptions } = require("./test/support/browserOptions");

module.exports = defineConfig({
    testDir: "test/browser",
    tsconfig: "jsconfig.json",
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 240_000,
    expect: { timeout: 20_000 },
    use: {
        ...contextOptions,
        actionTimeout: 30_000,
        contextOptions,
        launchOptions: launchOptions()
    },
    globalSetup: "./test/support/browserSetup.js"
});

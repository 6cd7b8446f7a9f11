const { defineConfig } = require("@playwright/test");

const { contextOptions, launchOptions } = require("./test/support/browserOptions");

const { port } = new URL(contextOptions.baseURL);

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
    webServer: process.env.APP_URL
        ? undefined
        : {
              command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
              url: contextOptions.baseURL,
              timeout: 120_000
          }
});

import { chromium } from "@playwright/test";

import { DEFAULT_NOW } from "../services";
import { createPhone } from "../services/phone";
import { contextOptions, launchOptions } from "./browserOptions";
import { purchaseFor, storedPairs } from "./seed";

const LOAD = { timeout: 180_000 };
const BLANK = "/blank";

const install = async (pairs) => {
    localStorage.clear();
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name);
    pairs.forEach(([key, text]) => localStorage.setItem(key, text));
};

/** Drives the dev entry in a Playwright page. `errors` collects what the page throws. */
export const driveApp = async (page) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error));
    await page.route(BLANK, (route) => route.fulfill({ contentType: "text/html" }));
    // A file saved during a test must not reload the page.
    if (process.env.APP_URL) await page.routeWebSocket(/\/(hot|message)\b/, () => {});

    const control =
        (name) =>
        (...args) =>
            page.evaluate(([key, all]) => window.eastsill[key](...all), [name, args]);

    const load = async (navigate) => {
        const before = errors.length;
        await navigate();
        if (errors.length > before) throw errors[before];
        await page.waitForFunction(() => window.eastsill?.store, null, LOAD);
    };

    const open = async (options = {}) => {
        const {
            now = DEFAULT_NOW,
            speed = 1,
            path = "/",
            panel = false,
            onboarded = true,
            premium = false,
            settings,
            alarms,
            stored,
            nights,
            ...phoneFields
        } = options;
        const start = new Date(now).getTime();
        const { permissions, position } = createPhone(phoneFields).get();
        const saved = { settings: { onboarded, ...settings }, alarms, premium };
        const standIns = {
            "dev:clock": { now: start, speed },
            "dev:panel": panel,
            "dev:phone": { ...purchaseFor(premium), ...phoneFields, permissions }
        };

        await page
            .context()
            .setGeolocation(
                position && { latitude: position.lat, longitude: position.lon }
            );
        await page.goto(BLANK);
        await page.evaluate(
            install,
            storedPairs({ ...saved, stored: { ...stored, ...standIns } }, start)
        );
        await load(() => page.goto(nights ? "/" : path, LOAD));
        if (!nights) return;
        await control(Array.isArray(nights) ? "addNights" : "loadSampleNights")(nights);
        if (path !== "/") await control("go")(path);
    };

    return {
        page,
        errors,
        open,
        /** Kills the app and starts it again. */
        reload: () => load(() => page.reload(LOAD)),
        /** The whole state, or one slice of it. */
        state: (slice) =>
            page.evaluate((name) => {
                const state = window.eastsill.store.getState();
                return name ? state[name] : state;
            }, slice),
        now: () => page.evaluate(() => window.eastsill.clock.now()),
        phone: () => page.evaluate(() => window.eastsill.phone.get()),
        pending: () => page.evaluate(() => window.eastsill.scheduler.pending()),
        fire: (id) => page.evaluate((which) => window.eastsill.scheduler.fire(which), id),
        tap: (action) =>
            page.evaluate((how) => window.eastsill.scheduler.tap(how), action),
        playing: () => page.evaluate(() => window.eastsill.services.speaker.playing()),
        files: (folder) =>
            page.evaluate((name) => window.eastsill.services.files.list(name), folder),
        advance: control("advance"),
        advanceTo: control("advanceTo"),
        jump: control("jump"),
        setTime: control("setTime"),
        setPhone: control("setPhone"),
        setPremium: control("setPremium"),
        addNights: control("addNights"),
        addClips: control("addClips"),
        go: control("go")
    };
};

/** The same driver for scripts, in a browser of its own. Options go to the context. */
export const launchApp = async ({ microphoneFile, ...options } = {}) => {
    const browser = await chromium.launch(launchOptions({ microphoneFile }));
    const page = await browser.newPage({ ...contextOptions, ...options });
    return { ...(await driveApp(page)), close: () => browser.close() };
};

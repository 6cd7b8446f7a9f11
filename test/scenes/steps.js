// A step takes the browser driver. Controls are found by translation key, in any language.

const CONTROLS = ["button", "radio", "switch", "checkbox", "tab", "link"];

/** Matches the start of a key's text, whatever fills its placeholders. */
export const wordsOf = async (page, key) => {
    const text = await page.evaluate(
        (name) => window.eastsill.services.i18n.t(name),
        key
    );
    const pattern = text
        .split(/{{.*?}}/)
        .map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, "\\$&").replace(/\s/g, "\\s"))
        .join(".*");
    return new RegExp(`^\\s*${pattern}`);
};

const topLayer = async (page) => {
    const sheet = page.locator("[aria-modal=true]");
    return (await sheet.count()) ? sheet : page;
};

export const press =
    (key) =>
    async ({ page }) => {
        const [layer, name] = [await topLayer(page), await wordsOf(page, key)];
        const matches = CONTROLS.map((role) => layer.getByRole(role, { name }));
        await matches
            .reduce((all, one) => all.or(one))
            .first()
            .click();
    };

export const pressId =
    (testId) =>
    ({ page }) =>
        page.getByTestId(testId).click();

export const fill =
    (key, text) =>
    async ({ page }) =>
        (await topLayer(page))
            .getByLabel(await wordsOf(page, key))
            .and(page.locator("input, textarea"))
            .fill(text);

/** `read` gives the file's text. */
export const chooseFile = (key, read) => async (app) => {
    const buffer = Buffer.from(await read());
    const [chooser] = await Promise.all([
        app.page.waitForEvent("filechooser"),
        press(key)(app)
    ]);
    await chooser.setFiles({ name: "file", mimeType: "text/plain", buffer });
};

export const go = (path) => (app) => app.go(path);

export const advance = (ms) => (app) => app.advance(ms);

export const jump = (ms) => (app) => app.jump(ms);

export const setPhone = (fields) => (app) => app.setPhone(fields);

export const reload = (app) => app.reload();

export const dispatch =
    (action) =>
    ({ page }) =>
        page.evaluate((plain) => void window.eastsill.store.dispatch(plain), action);

const upset =
    (hangs) =>
    (service, method) =>
    ({ page }) =>
        page.evaluate(
            ([name, key, forever]) => {
                window.eastsill.services[name][key] = () =>
                    new Promise(
                        (_, reject) => forever || reject(new Error("Failed on purpose"))
                    );
            },
            [service, method, hangs]
        );

/** From now on a service's method rejects. */
export const fail = upset(false);

/** From now on a service's method never answers. */
export const hold = upset(true);

/** From the next launch on, stored keys with this prefix cannot be read. */
export const refuseReads =
    (prefix) =>
    ({ page }) =>
        page.addInitScript((start) => {
            const { getItem } = Storage.prototype;
            // The stand-in storage reads each key once to learn its size.
            const sized = new Set();
            Storage.prototype.getItem = function (key) {
                if (sized.has(key)) throw new Error("Failed on purpose");
                if (key.startsWith(start)) sized.add(key);
                return getItem.call(this, key);
            };
        }, prefix);

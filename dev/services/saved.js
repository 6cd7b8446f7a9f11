/** The stand-ins keep their own state in localStorage, under keys that the app never sees. */
export const DEV_PREFIX = "dev:";

export const loadSaved = (name) => JSON.parse(localStorage.getItem(DEV_PREFIX + name));

/** Saves `read()` as the page goes away, and returns a function that saves it shortly. */
export const keepSaved = (name, read) => {
    const key = DEV_PREFIX + name;
    const isKept = () => localStorage.getItem(key) !== null;
    if (!isKept()) localStorage.setItem(key, "null");

    let timer = null;
    const save = () => {
        clearTimeout(timer);
        timer = null;
        // Once the site's data has been cleared, leaving the page must not put it back.
        if (isKept()) localStorage.setItem(key, JSON.stringify(read()));
    };
    window.addEventListener("pagehide", save);
    return () => void (timer ??= setTimeout(save, 500));
};

import { createPhone } from "../../test/services/phone";
import { keepSaved, loadSaved } from "./saved";

const isVisible = () => document.visibilityState === "visible";

/** The fields of the phone that follow the browser until they are set. */
const readBrowser = () => {
    const format = new Intl.DateTimeFormat(navigator.language, { hour: "numeric" });
    const { timeZone, hour12 } = format.resolvedOptions();
    const week = new Intl.Locale(navigator.language).getWeekInfo?.();
    return {
        zone: timeZone,
        languageTags: [...navigator.languages],
        hour12,
        // Browsers count from Monday as 1 to Sunday as 7.
        firstWeekday: (week?.firstDay ?? 1) % 7
    };
};

/** The pretend phone, kept across reloads. A hidden tab is an app in the background. */
export const createDevPhone = () => {
    const browser = readBrowser();
    const phone = createPhone({
        ...browser,
        permissions: {
            notifications: "undetermined",
            microphone: "browser",
            location: "browser"
        },
        ...loadSaved("phone"),
        inForeground: isVisible(),
        nightMode: false,
        vibrating: false
    });

    const isOwn = ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(browser[name]);
    phone.subscribe(
        keepSaved("phone", () =>
            Object.fromEntries(Object.entries(phone.get()).filter(isOwn))
        )
    );
    document.addEventListener("visibilitychange", () =>
        phone.set({ inForeground: isVisible() })
    );
    return phone;
};

import { permissionOf } from "../../test/services/phone";

const STATUS = { granted: "granted", denied: "denied", prompt: "undetermined" };

/**
 * The browser's own permission while the phone's is "browser", else the pretend one.
 * `ask` brings up the browser's prompt, and says whether it was allowed.
 */
export const devPermission = (phone, name, { browserName, ask }) => {
    const pretend = permissionOf(phone, name);
    const isReal = () => phone.get().permissions[name] === "browser";
    // Some browsers go on saying "prompt" after a yes for this visit.
    let answer = null;

    return {
        getPermission: async () => {
            if (!isReal()) return pretend.getPermission();
            const { state } = await navigator.permissions.query({ name: browserName });
            return (state === "prompt" && answer) || STATUS[state];
        },
        requestPermission: async () => {
            if (!isReal()) return pretend.requestPermission();
            answer = (await ask()) ? "granted" : "denied";
            return answer;
        }
    };
};

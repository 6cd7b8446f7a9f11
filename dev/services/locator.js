import { devPermission } from "./permission";

const PERMISSION_DENIED = 1;

const findPosition = () =>
    new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 15_000 })
    );

/** The browser's geolocation. */
export const createDevLocator = (phone) => {
    const permission = devPermission(phone, "location", {
        browserName: "geolocation",
        ask: async () => (await findPosition()).code !== PERMISSION_DENIED
    });
    return {
        ...permission,
        locate: async () => {
            if ((await permission.getPermission()) !== "granted") return null;
            const { coords } = await findPosition();
            return coords ? { lat: coords.latitude, lon: coords.longitude } : null;
        }
    };
};

import { createAction } from "@reduxjs/toolkit";

const PERMISSION_SERVICES = {
    notifications: "scheduler",
    location: "locator",
    microphone: "microphone"
};

export const deviceRead = createAction("device/read");
export const foregroundChanged = createAction("device/foregroundChanged");
export const permissionRead = createAction("device/permissionRead");

/** Brings the state's time, zone and regional choices up to date. */
export const readDevice =
    () =>
    (dispatch, getState, { clock, device }) =>
        dispatch(
            deviceRead({ ...device.read(), platform: device.platform, now: clock.now() })
        );

const callPermission = (name, method) => async (dispatch, getState, services) => {
    try {
        const status = await services[PERMISSION_SERVICES[name]][method]();
        dispatch(permissionRead({ name, status }));
    } catch {
        // The last answer stands until the next foreground asks again.
    }
    return getState().device.permissions[name];
};

export const readPermissions = () => (dispatch) =>
    Promise.all(
        Object.keys(PERMISSION_SERVICES).map((name) =>
            dispatch(callPermission(name, "getPermission"))
        )
    );

/** Asks for "notifications", "location" or "microphone", and resolves to the answer. */
export const requestPermission = (name) => callPermission(name, "requestPermission");

/** Asks, and leads to the system's settings when it was refused before and still is. */
export const fixPermission =
    (name) =>
    async (dispatch, getState, { device }) => {
        const refusedBefore = getState().device.permissions[name] === "denied";
        const status = await dispatch(requestPermission(name));
        if (refusedBefore && status !== "granted") await device.openSettings("app");
        return status;
    };

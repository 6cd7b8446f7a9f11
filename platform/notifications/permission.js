import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";

export const createPermission = () => {
    let asked = false;

    return {
        getPermission: async () => {
            const { status, granted, canAskAgain } = await getPermissionsAsync();
            // From Android 13 the status is "denied" before the question has been put.
            return !granted && canAskAgain && !asked ? "undetermined" : status;
        },
        requestPermission: async () => {
            asked = true;
            const ios = { allowAlert: true, allowSound: true };
            return (await requestPermissionsAsync({ ios, android: {} })).status;
        }
    };
};

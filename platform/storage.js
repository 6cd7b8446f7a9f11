import AsyncStorage from "@react-native-async-storage/async-storage";

// AsyncStorage throws when it is given nothing to write.
const unlessEmpty = (method) => async (items) =>
    items.length ? AsyncStorage[method](items) : [];

export const createStorage = () => ({
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiGet: unlessEmpty("multiGet"),
    multiSet: unlessEmpty("multiSet"),
    multiRemove: unlessEmpty("multiRemove")
});

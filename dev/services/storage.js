import AsyncStorage from "@react-native-async-storage/async-storage";
import * as idb from "idb-keyval";

import { createTurns } from "@/utils/inTurn";
import { sum } from "@/utils/numbers";

import { DEV_PREFIX } from "./saved";

// In a browser AsyncStorage is localStorage, which holds 2.5 million characters in Safari.
const LOCAL_CHARS = 2_000_000;

const sizeOf = ([key, text]) => key.length + text.length;

const readSizes = async () => {
    const keys = await AsyncStorage.getAllKeys();
    const pairs = await AsyncStorage.multiGet(
        keys.filter((key) => !key.startsWith(DEV_PREFIX))
    );
    return new Map(pairs.map((pair) => [pair[0], sizeOf(pair)]));
};

/** AsyncStorage, with what does not fit spilt into IndexedDB. AsyncStorage's copy wins. */
export const createDevStorage = () => {
    const spill = idb.createStore("eastsill-storage", "values");
    const localSizes = readSizes();

    const removeLocal = async (keys) => {
        const sizes = await localSizes;
        const held = keys.filter((key) => sizes.delete(key));
        if (held.length) await AsyncStorage.multiRemove(held);
    };

    const methods = {
        getAllKeys: async () => [
            ...new Set([...(await localSizes).keys(), ...(await idb.keys(spill))])
        ],
        multiGet: async (keys) => {
            const sizes = await localSizes;
            const near = keys.filter((key) => sizes.has(key));
            const far = keys.filter((key) => !sizes.has(key));
            const texts = new Map(await AsyncStorage.multiGet(near));
            const spilt = far.length ? await idb.getMany(far, spill) : [];
            spilt.forEach((text, index) => texts.set(far[index], text));
            return keys.map((key) => [key, texts.get(key) ?? null]);
        },
        multiSet: async (pairs) => {
            const sizes = await localSizes;
            const [near, far] = [[], []];
            let used = sum([...sizes.values()]);
            for (const pair of pairs) {
                const growth = sizeOf(pair) - (sizes.get(pair[0]) ?? 0);
                const fits = used + growth <= LOCAL_CHARS;
                (fits ? near : far).push(pair);
                if (fits) used += growth;
            }
            if (near.length) await AsyncStorage.multiSet(near);
            near.forEach((pair) => sizes.set(pair[0], sizeOf(pair)));
            if (!far.length) return;
            await idb.setMany(far, spill);
            await removeLocal(far.map(([key]) => key));
        },
        multiRemove: async (keys) => {
            await idb.delMany(keys, spill);
            await removeLocal(keys);
        }
    };

    // Calls run one after another, as they do on a phone.
    const inTurn = createTurns();
    return Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
            name,
            (argument) => inTurn(() => method(argument))
        ])
    );
};

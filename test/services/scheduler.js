import { isSounding } from "@/utils/alarms/steps";

import { createListeners } from "./listeners";
import { permissionOf } from "./phone";

const CAP = { ios: 64, android: 500 };

const without = (items, id) => items.filter((item) => item.id !== id);

/** The local Scheduler. Items are delivered as the clock reaches them, or on demand. */
export const createScheduler = (phone, clock) => {
    const due = createListeners();
    const responses = createListeners();
    let labels = null;
    let disarm = null;

    const isAllowed = () => phone.get().permissions.notifications === "granted";

    const setPending = (pending) => {
        phone.set({ pending });
        disarm?.();
        disarm = pending[0] && clock.after(pending[0].at - clock.now(), deliverDue);
    };

    const fire = (id = phone.get().pending[0]?.id) => {
        const item = phone.get().pending.find((each) => each.id === id);
        if (!item) throw new Error("No such notification is pending");
        setPending(without(phone.get().pending, id));
        const appDecides = phone.get().inForeground && due.count() > 0;
        const shown =
            isAllowed() && (!appDecides || due.emit(item.payload).some(Boolean));
        if (shown) phone.set({ tray: [...phone.get().tray, item] });
        return { ...item, shown };
    };

    const deliverDue = () => {
        while (phone.get().pending[0]?.at <= clock.now()) fire();
    };

    setPending(phone.get().pending);

    return {
        ...permissionOf(phone, "notifications"),
        schedule: async (at, soundId, payload) => {
            if (!isAllowed()) return null;
            const { pending, platform, lastNotificationId } = phone.get();
            // An iPhone would drop one without a word; a test should hear of it.
            if (pending.length >= CAP[platform])
                throw new Error("Too many notifications");
            if (at < clock.now()) throw new RangeError("That time has passed");

            const id = `notification-${lastNotificationId + 1}`;
            const item = {
                id,
                at,
                soundId,
                payload: JSON.parse(JSON.stringify(payload))
            };
            phone.set({ lastNotificationId: lastNotificationId + 1 });
            setPending([...pending, item].sort((a, b) => a.at - b.at));
            return id;
        },
        cancel: async (id) => setPending(without(phone.get().pending, id)),
        cancelAll: async () => {
            setPending([]);
            phone.set({ tray: [] });
        },
        pending: async () => [...phone.get().pending],
        dismissAlarms: async () =>
            phone.set({ tray: phone.get().tray.filter((item) => !isSounding(item)) }),
        findObstacles: async () => phone.get().obstacles,
        setLabels: async (names) => void (labels = names),
        onDue: due.add,
        onResponse: responses.add,
        takeLaunchResponse: async () => {
            const { launchResponse } = phone.get();
            phone.set({ launchResponse: null });
            return launchResponse;
        },

        labels: () => labels,
        /** Delivers a pending item now, by default the nearest. */
        fire,
        /** Answers an item, by default the tray's newest. A closed app gets it at launch. */
        tap: (action = "open", item = phone.get().tray.at(-1)) => {
            if (!item) throw new Error("The tray is empty");
            const response = { action, payload: item.payload };
            phone.set({ tray: without(phone.get().tray, item.id) });
            if (responses.count()) responses.emit(response);
            else phone.set({ launchResponse: response });
        }
    };
};

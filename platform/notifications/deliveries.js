import * as Notifications from "expo-notifications";

import { actionOf } from "./buttons";
import { isAlarm, toItem } from "./requests";

/** What comes back from the system: notifications that fall due, and answers to them. */
export const watchDeliveries = () => {
    const dueListeners = new Set();
    const answered = new Set();

    // An alarm sounds unless the app is running well enough to say that it need not.
    const shouldShow = (item) => {
        if (!item || !dueListeners.size) return true;
        try {
            return [...dueListeners]
                .map((listener) => listener(item.payload))
                .some(Boolean);
        } catch {
            return true;
        }
    };

    // Set at launch: in the foreground, a notification without a handler is dropped.
    Notifications.setNotificationHandler({
        handleNotification: async ({ request }) => {
            const item = toItem(request);
            const show = shouldShow(item);
            return {
                shouldShowBanner: show,
                shouldShowList: show,
                shouldPlaySound: show && isAlarm(item),
                shouldSetBadge: false
            };
        }
    });

    // At a cold start, one answer can come both as the last response and as an event.
    const takeOnce = (response) => {
        if (!response) return null;
        Notifications.clearLastNotificationResponse();
        const item = toItem(response.notification.request);
        if (!item || answered.has(item.id)) return null;
        answered.add(item.id);
        // Android leaves a notification sounding after one of its buttons is pressed.
        Notifications.dismissNotificationAsync(item.id);
        return { action: actionOf(response), payload: item.payload };
    };

    return {
        onDue: (listener) => {
            dueListeners.add(listener);
            return () => dueListeners.delete(listener);
        },
        onResponse: (listener) => {
            const subscription = Notifications.addNotificationResponseReceivedListener(
                (event) => {
                    const response = takeOnce(event);
                    if (response) listener(response);
                }
            );
            return () => subscription.remove();
        },
        takeLaunchResponse: async () =>
            takeOnce(Notifications.getLastNotificationResponse())
    };
};

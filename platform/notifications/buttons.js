import { setNotificationCategoryAsync } from "expo-notifications";

const ACTIONS_BY_CATEGORY = { alarm: ["snooze", "stop"], lastAlarm: ["stop"] };

export const categoryOf = ({ canSnooze }) => (canSnooze ? "alarm" : "lastAlarm");

export const actionOf = ({ actionIdentifier }) =>
    ACTIONS_BY_CATEGORY.alarm.includes(actionIdentifier) ? actionIdentifier : "open";

export const nameButtons = async (labels) => {
    for (const [category, actions] of Object.entries(ACTIONS_BY_CATEGORY)) {
        const buttons = actions.map((identifier) => ({
            identifier,
            buttonTitle: labels[identifier],
            // A killed app hears of a button only if it opens the app.
            options: { opensAppToForeground: true }
        }));
        await setNotificationCategoryAsync(category, buttons);
    }
};

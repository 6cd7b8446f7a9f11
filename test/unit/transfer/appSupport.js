import { loadHistory } from "@/state/actions/nightActions";
import { openFile, restoreBackup, shareBackup } from "@/state/actions/transferActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { epochsKey } from "@/state/storage/keys";

import { startTestApp } from "../../support/testApp";
import { NOW } from "./support";

export const newPhone = (options) => startTestApp({ now: NOW, ...options });

export const backUp = async (app) => {
    await app.dispatch(shareBackup());
    return app.services.documents.shared.at(-1).bytes;
};

export const open = (app, bytes, onProgress) =>
    app.dispatch(openFile({ size: bytes.length, read: async () => bytes }, onProgress));

/** Opens a backup, confirms it, and resolves to the preview that was shown. */
export const restore = async (app, bytes, withSettings = true) => {
    const { backup, preview } = await open(app, bytes);
    await app.dispatch(restoreBackup(backup, { withSettings }));
    return preview;
};

/** All that a backup promises to bring back, and the rings that follow from it. */
export const belongingsOf = async (app) => {
    await app.dispatch(loadHistory());
    const nights = selectNights(app.state());
    return {
        settings: app.state().settings,
        alarms: app.state().alarms.map(({ notificationIds, ...alarm }) => alarm),
        nights,
        epochs: nights.map(({ id }) => app.stored(epochsKey(id))),
        rings: app
            .pending()
            .map(({ at }) => at)
            .sort()
    };
};

import { commitData, loadHistory } from "@/state/actions/nightActions";

import { makeSampleNights } from "../../dev/sampleNights";
import { LONDON } from "./seed";

/** Stores sample nights in London up to the app's last morning, and resolves to them. */
export const addSampleNights = async (app, options) => {
    const records = makeSampleNights({
        now: app.now(),
        zone: "Europe/London",
        place: LONDON,
        ...options
    });
    await app.dispatch(loadHistory());
    await app.dispatch(commitData({ records }));
    return records;
};

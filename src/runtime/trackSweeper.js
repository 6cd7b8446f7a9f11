import { removeUnusedTracks } from "@/state/actions/soundActions";

/** An editor tidies up when it closes. This covers the app being killed with one open. */
export const startTrackSweeper = ({ store }) => {
    store.dispatch(removeUnusedTracks());
    return () => {};
};

import { toastHidden, toastShown } from "@/state/actions/toastActions";
import { TOAST_STAY } from "@/timings";

export const startToastTimer = ({ store, services: { clock }, listen }) => {
    let cancel = () => {};
    const unlisten = listen({
        actionCreator: toastShown,
        effect: () => {
            cancel();
            cancel = clock.after(TOAST_STAY, () => store.dispatch(toastHidden()));
        }
    });
    return () => {
        cancel();
        unlisten();
    };
};

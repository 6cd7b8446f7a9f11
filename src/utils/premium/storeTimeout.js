import { BillingError } from "@/services/billing";
import { SECOND } from "@/utils/time/units";

const TIMEOUT = 15 * SECOND;

/** Gives a call to the store 15 s, which start again after a person's time on its sheet. */
export const withStoreTimeout = (after, call) =>
    new Promise((resolve, reject) => {
        let cancel = () => {};
        const onSheet = (isOpen) => {
            cancel();
            if (!isOpen)
                cancel = after(TIMEOUT, () => reject(new BillingError("timeout")));
        };
        onSheet(false);
        call({ onSheet })
            .then(resolve, reject)
            .finally(() => cancel());
    });

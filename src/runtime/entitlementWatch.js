import { refreshEntitlement } from "@/state/actions/billingActions";
import { foregroundChanged } from "@/state/actions/deviceActions";
import { entitlementChanged } from "@/state/actions/entitlementActions";

/** Checks with the store at launch and on each return, and hears late purchases. */
export const startEntitlementWatch = ({ store, services: { billing }, listen }) => {
    const refresh = () => store.dispatch(refreshEntitlement());
    const stops = [
        billing.onEntitlement((entitlement) =>
            store.dispatch(entitlementChanged(entitlement))
        ),
        listen({
            actionCreator: foregroundChanged,
            effect: ({ payload }) => payload && refresh()
        })
    ];
    refresh();
    return () => stops.forEach((stop) => stop());
};

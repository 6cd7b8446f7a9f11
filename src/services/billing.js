import { ServiceError, defineInterface } from "./interface";

/** Codes: "cancelled", "pending", "unreachable", "timeout", "failed". */
export class BillingError extends ServiceError {}

/**
 * The App Store and Google Play. Every failure is a BillingError.
 *
 * A product is `{ id, source: "subscription" | "lifetime", priceText, period, trial }`.
 * `period` and `trial` are `{ unit: "day" | "week" | "month" | "year", count }` or null,
 * so that the app words them in its own language. `trial` is null unless this user can
 * have it.
 *
 * `purchase` and `restore` take `{ onSheet(isOpen) }` last. They call it around the time
 * that a person spends on the store's own sheet, which the app's timeout leaves out.
 */
export const BillingService = defineInterface("BillingService", [
    // () => Promise<product[]>
    "getProducts",
    // (productId, hooks) => Promise<Entitlement>
    "purchase",
    // (hooks) => Promise<Entitlement>; may ask for a sign-in
    "restore",
    // () => Promise<Entitlement>; never shows anything
    "getEntitlement",
    // (listener(Entitlement)) => unsubscribe; a purchase completed, however late
    "onEntitlement"
]);

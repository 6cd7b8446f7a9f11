import { scene } from "./scene";
import { press } from "./steps";

const store = (storeBehaviour) => ({ storeBehaviour, path: "/paywall" });
const buy = press("paywall.startTrial");

export const paywall = {
    trial: scene("paywall.terms.trial", store("succeeds")),
    lifetime: scene(
        "paywall.terms.lifetime",
        { path: "/paywall?feature=sounds" },
        ({ page }) => page.getByRole("radio").last().click()
    ),
    loading: scene("paywall.pitch", store("slow")),
    unreachable: scene("paywall.unreachable", store("unreachable")),
    buying: scene("paywall.startTrial", store("lingers"), buy),
    failed: scene("paywall.failed.purchase", store("failed"), buy),
    pending: scene("paywall.pending", store("pending"), buy),
    bought: scene("paywall.thanks", store("succeeds"), buy)
};

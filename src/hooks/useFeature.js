import { router } from "expo-router";
import { useSelector } from "react-redux";

import { selectCanUse } from "@/state/selectors/premiumSelectors";

/** Whether this user has a Premium feature, and the way to the paywall if not. */
export const useFeature = (feature) => ({
    allowed: useSelector((state) => selectCanUse(state, feature)),
    offer: () => router.push({ pathname: "/paywall", params: { feature } })
});

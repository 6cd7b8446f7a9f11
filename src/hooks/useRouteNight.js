import { useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import { selectNight } from "@/state/selectors/nightSelectors";
import { selectVisibleNights } from "@/state/selectors/premiumSelectors";

/** The night that the route's `id` names, and whether this user may look at it. */
export const useRouteNight = () => {
    const { id } = useLocalSearchParams();
    const night = useSelector((state) => selectNight(state, id));
    const visible = useSelector((state) => selectVisibleNights(state).includes(night));
    return { id, night, visible };
};

import { useSelector } from "react-redux";

import Boundary from "@/components/Shell/Boundary";
import { selectActiveRing } from "@/state/selectors/alarmSelectors";

import PlainRing from "./PlainRing";
import RingFace from "./RingFace";

const RingingScreen = () => {
    const occurrence = useSelector(selectActiveRing);

    if (!occurrence) return null;
    return (
        <Boundary fallback={PlainRing}>
            <RingFace occurrence={occurrence} />
        </Boundary>
    );
};

export default RingingScreen;

import { useSelector } from "react-redux";

import Pinned from "@/components/Shared/Pinned";
import Boundary from "@/components/Shell/Boundary";
import { selectActiveRing } from "@/state/selectors/alarmSelectors";

import PlainRing from "./PlainRing";
import RingFace from "./RingFace";

const RingingScreen = () => {
    const occurrence = useSelector(selectActiveRing);

    if (!occurrence) return null;
    return (
        <Boundary fallback={PlainRing}>
            <Pinned>
                <RingFace occurrence={occurrence} />
            </Pinned>
        </Boundary>
    );
};

export default RingingScreen;

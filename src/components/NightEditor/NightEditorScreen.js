import ClosedNight from "@/components/NightDetail/ClosedNight";
import { useRouteNight } from "@/hooks/useRouteNight";

import NightForm from "./NightForm";

const NightEditorScreen = () => {
    const { id, night, visible } = useRouteNight();
    return id && !visible ? <ClosedNight night={night} /> : <NightForm night={night} />;
};

export default NightEditorScreen;

import { useFormat } from "@/hooks/useFormat";
import { localMinute } from "@/utils/time/zone";

import XAxis from "./XAxis";

/** An XAxis of instants, read on a zone's clock. */
const TimeAxis = ({ zone, ...axis }) => {
    const format = useFormat();
    return <XAxis word={(at) => format.tick(localMinute(at, zone))} {...axis} />;
};

export default TimeAxis;

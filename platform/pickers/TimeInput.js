import Time from "@/components/Shared/Time";
import { useFormat } from "@/hooks/useFormat";
import { MINUTE } from "@/utils/time/units";
import { localMinute } from "@/utils/time/zone";

import SystemPicker from "./SystemPicker";

// Any day but the first: the iOS picker ignores a value of zero.
const MIDNIGHT = Date.UTC(2001, 0, 1);

const TimeInput = ({ minute, onChange, label, large }) => (
    <SystemPicker
        mode="time"
        label={label}
        large={large}
        text={useFormat().clock(minute)}
        ms={MIDNIGHT + minute * MINUTE}
        onChange={(ms) => onChange(localMinute(ms, "UTC"))}
    >
        <Time minute={minute} variant={large ? "hero" : "heading"} />
    </SystemPicker>
);

export default TimeInput;

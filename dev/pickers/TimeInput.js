import { MINUTE, toIso, toMs } from "@/utils/time/units";

import BrowserInput from "./BrowserInput";

const TimeInput = ({ minute, onChange, label, large }) => (
    <BrowserInput
        type="time"
        label={label}
        large={large}
        value={toIso(minute * MINUTE).slice(11, 16)}
        onChange={(time) => onChange(toMs(`1970-01-01T${time}Z`) / MINUTE)}
    />
);

export default TimeInput;

import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { DAY } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

import SystemPicker from "./SystemPicker";

const limitAt = (day) => (Number.isFinite(day) ? new Date(day * DAY) : undefined);

const DateInput = ({ day, onChange, label, minDay, maxDay }) => {
    const text = useFormat().date(day, "full");

    return (
        <SystemPicker
            mode="date"
            label={label}
            text={text}
            ms={day * DAY}
            limits={{ minimumDate: limitAt(minDay), maximumDate: limitAt(maxDay) }}
            onChange={(ms) => onChange(localDay(ms, "UTC"))}
        >
            <Text variant="heading">{text}</Text>
        </SystemPicker>
    );
};

export default DateInput;

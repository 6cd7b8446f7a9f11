import { dateToDay, dayToDate } from "@/utils/time/calendar";

import BrowserInput from "./BrowserInput";

const DateInput = ({ day, onChange, label, minDay, maxDay }) => (
    <BrowserInput
        type="date"
        label={label}
        // Without bounds, a year being typed would be reported as 2, 20 and 202.
        min={dayToDate(minDay ?? 0)}
        max={dayToDate(maxDay ?? dateToDay("2999-12-31"))}
        value={dayToDate(day)}
        onChange={(date) => onChange(dateToDay(date))}
    />
);

export default DateInput;

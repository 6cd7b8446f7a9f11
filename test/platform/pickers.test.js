import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import Providers from "@/components/Shell/Providers";
import { DAY } from "@/utils/time/units";

import DateInput from "../../platform/pickers/DateInput";
import TimeInput from "../../platform/pickers/TimeInput";
import { startTestApp } from "../support/testApp";
import { runOn } from "./support/system";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() }
}));

const MIDSUMMER = Date.UTC(2027, 5, 21) / DAY;

/** Shows an input, and gives what the system's picker was handed. */
const openPicker = async (system, input) => {
    runOn(system);
    render(<Providers app={await startTestApp()}>{input}</Providers>);
    const control = screen.getByLabelText("When");
    if (system === "ios") return control.props;
    fireEvent.press(control);
    return DateTimePickerAndroid.open.mock.lastCall[0];
};

describe.each(["ios", "android"])("on %s", (system) => {
    test("a time goes in and out on a UTC clock", async () => {
        const onChange = jest.fn();
        const picker = await openPicker(
            system,
            <TimeInput label="When" minute={150} onChange={onChange} large />
        );
        expect(picker).toMatchObject({ mode: "time", timeZoneName: "UTC" });
        expect(picker.value.toISOString()).toContain("T02:30:00");
        picker.onValueChange({}, new Date("2001-01-01T23:55:00Z"));
        expect(onChange).toHaveBeenCalledWith(23 * 60 + 55);
    });

    test("a day goes in and out with its limit", async () => {
        const onChange = jest.fn();
        const picker = await openPicker(
            system,
            <DateInput
                label="When"
                day={MIDSUMMER}
                maxDay={MIDSUMMER}
                onChange={onChange}
            />
        );
        expect(picker).toMatchObject({
            mode: "date",
            timeZoneName: "UTC",
            value: new Date("2027-06-21"),
            minimumDate: undefined,
            maximumDate: new Date("2027-06-21")
        });
        picker.onValueChange({}, new Date("2027-06-19"));
        expect(onChange).toHaveBeenCalledWith(MIDSUMMER - 2);
    });
});

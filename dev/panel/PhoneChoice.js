import Choice from "./Choice";
import { usePhone } from "./usePhone";

const PhoneChoice = ({ controls, field, ...choice }) => (
    <Choice
        {...choice}
        value={usePhone(controls.phone, field)}
        onChange={(value) => controls.setPhone({ [field]: value })}
    />
);

export default PhoneChoice;

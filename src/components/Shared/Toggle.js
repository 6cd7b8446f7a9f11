import ToggleKnob from "./ToggleKnob";
import Touchable from "./Touchable";

const Toggle = ({ label, value, onChange, ...rest }) => (
    <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        {...rest}
    >
        <ToggleKnob on={value} />
    </Touchable>
);

export default Toggle;

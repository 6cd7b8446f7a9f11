import Row from "./Row";
import ToggleKnob from "./ToggleKnob";

const ToggleRow = ({ value, onChange, ...rest }) => (
    <Row
        role="switch"
        aria-checked={value}
        onPress={() => onChange(!value)}
        right={<ToggleKnob on={value} />}
        {...rest}
    />
);

export default ToggleRow;

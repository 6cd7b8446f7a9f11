import { useFormat } from "@/hooks/useFormat";

import Text from "./Text";

/** A clock time in large type, with AM or PM set small beside it. */
const Time = ({ minute, variant = "display", tone, ...rest }) => {
    const { digits, meridiem, meridiemFirst } = useFormat().clockParts(minute);
    const small = meridiem ? (
        <Text variant="heading" tone={tone}>
            {meridiemFirst ? `${meridiem} ` : ` ${meridiem}`}
        </Text>
    ) : null;

    return (
        <Text variant={variant} tone={tone} {...rest}>
            {meridiemFirst && small}
            {digits}
            {!meridiemFirst && small}
        </Text>
    );
};

export default Time;

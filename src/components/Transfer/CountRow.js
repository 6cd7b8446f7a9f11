import Row from "@/components/Shared/Row";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";

const CountRow = ({ count, stressed, ...rest }) => {
    const format = useFormat();
    const figure = (
        <Text variant="heading" tone={stressed ? "accent" : "text"}>
            {format.number(count)}
        </Text>
    );
    return <Row accessible right={figure} {...rest} />;
};

export default CountRow;

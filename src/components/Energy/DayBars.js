import DayChart from "@/components/Charts/DayChart";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";

/** A DayChart of bars whose text alternative reads out every one. */
const DayBars = ({ describe, ...chart }) => {
    const format = useFormat();
    const values = chart.points.map(
        ({ day, value }) => `${format.date(day)}: ${chart.word(value)}`
    );
    return (
        <DayChart
            bars
            label={describe(values.join("; "))}
            height={124}
            color={colors.sleep}
            {...chart}
        />
    );
};

export default DayBars;

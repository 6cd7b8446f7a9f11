import { useTranslation } from "react-i18next";

import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { nightTimes } from "@/utils/sleep/nightTimes";

const Fault = ({ fault: { reason, other } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const times = other && nightTimes(other);
    const values = times && {
        date: format.date(times.day),
        from: format.clock(times.bedMinute),
        to: format.clock(times.wakeMinute)
    };

    return (
        <Text variant="label" tone="danger" role="alert">
            {t(`sleep.editor.faults.${reason}`, values)}
        </Text>
    );
};

export default Fault;

import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { useServices } from "@/hooks/useServices";
import { selectNow } from "@/state/selectors/deviceSelectors";
import { localDay } from "@/utils/time/zone";

/** The `{ day, minute }` of a night's "start" or "end". */
const MomentField = ({ edge, value, zone, onChange }) => {
    const { t } = useTranslation();
    const { DateInput, TimeInput } = useServices().pickers;
    const today = localDay(useSelector(selectNow), zone);

    return (
        <Group gap="xs">
            <Text variant="label">{t(`sleep.editor.edges.${edge}.title`)}</Text>
            <Group row wrap>
                <DateInput
                    label={t(`sleep.editor.edges.${edge}.date`)}
                    day={value.day}
                    maxDay={today}
                    onChange={(day) => onChange({ ...value, day })}
                />
                <TimeInput
                    label={t(`sleep.editor.edges.${edge}.time`)}
                    minute={value.minute}
                    onChange={(minute) => onChange({ ...value, minute })}
                />
            </Group>
        </Group>
    );
};

export default MomentField;

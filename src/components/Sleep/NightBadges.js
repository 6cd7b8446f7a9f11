import { useTranslation } from "react-i18next";

import Badge from "@/components/Shared/Badge";
import Group from "@/components/Shared/Group";
import { exclusionOf } from "@/utils/sleep/sleepDays";

const NightBadges = ({ night }) => {
    const { t } = useTranslation();
    const exclusion = exclusionOf(night);
    const marks = [
        exclusion,
        night.kind === "nap" && "nap",
        night.origin !== "tracked" && night.origin
    ].filter(Boolean);

    if (!marks.length) return null;
    return (
        <Group row wrap gap="xs">
            {marks.map((mark) => (
                <Badge
                    key={mark}
                    title={t(`sleep.marks.${mark}`)}
                    tone={mark === exclusion ? "accent" : "text"}
                />
            ))}
        </Group>
    );
};

export default NightBadges;

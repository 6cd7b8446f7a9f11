import { useTranslation } from "react-i18next";
import { Path, Rect } from "react-native-svg";

import ChartLabel from "@/components/Charts/ChartLabel";
import { useStored } from "@/hooks/useStored";
import { clipsKey } from "@/state/storage/keys";
import { colors } from "@/theme";
import { SoundLog } from "@/utils/model/clip";
import { SOUND_TYPES } from "@/utils/model/night";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { markedSpans } from "@/utils/sound/clipLog";

const LANE = 6;
const NARROWEST = 3;

/** A thin lane for each type of sound, 18 points in all from `y` down. */
const SoundMarks = ({ night, x, y }) => {
    const { t } = useTranslation();
    const { value: log } = useStored(clipsKey(night.id), SoundLog);
    if (!log) return null;

    const { start: from, end: to } = sleepWindowOf(night);
    const spans = markedSpans(log).filter(({ start, end }) => end > from && start < to);
    const stroke = ({ type, start, end }) => {
        const left = x(Math.max(start, from));
        const width = Math.max(NARROWEST, x(Math.min(end, to)) - left);
        return `M${left} ${y + (SOUND_TYPES.indexOf(type) + 0.5) * LANE}h${width}`;
    };

    return (
        <>
            <ChartLabel anchor="end" x={x(from) - 6} y={y + 13}>
                {t("sounds.lane")}
            </ChartLabel>
            <Rect
                x={x(from)}
                y={y}
                width={x(to) - x(from)}
                height={SOUND_TYPES.length * LANE}
                rx={3}
                fill={colors.sheet}
            />
            {[...new Set(spans.map(({ type }) => type))].map((type) => (
                <Path
                    key={type}
                    testID={`${type}-marks`}
                    d={spans
                        .filter((span) => span.type === type)
                        .map(stroke)
                        .join("")}
                    stroke={colors.sounds[type]}
                    strokeWidth={LANE}
                />
            ))}
        </>
    );
};

export default SoundMarks;

import { Path } from "react-native-svg";

import { useStored } from "@/hooks/useStored";
import { clipsKey } from "@/state/storage/keys";
import { colors } from "@/theme";
import { SoundLog } from "@/utils/model/clip";
import { SOUND_TYPES } from "@/utils/model/night";
import { markedSpans } from "@/utils/sound/clipLog";
import { toMs } from "@/utils/time/units";

const LANE = 6;
const NARROWEST = 2;

/** A thin lane for each type of sound, 18 points in all from `y` down. */
const SoundMarks = ({ night, x, y }) => {
    const { value: log } = useStored(clipsKey(night.id), SoundLog);
    if (!log) return null;

    const [from, to] = [toMs(night.start), toMs(night.end)];
    const spans = markedSpans(log).filter(({ start, end }) => end > from && start < to);
    const stroke = ({ type, start, end }) => {
        const left = x(Math.max(start, from));
        const width = Math.max(NARROWEST, x(Math.min(end, to)) - left);
        return `M${left} ${y + (SOUND_TYPES.indexOf(type) + 0.5) * LANE}h${width}`;
    };

    return [...new Set(spans.map(({ type }) => type))].map((type) => (
        <Path
            key={type}
            testID={`${type}-marks`}
            d={spans
                .filter((span) => span.type === type)
                .map(stroke)
                .join("")}
            stroke={colors.sounds[type]}
            strokeWidth={LANE - 1}
        />
    ));
};

export default SoundMarks;

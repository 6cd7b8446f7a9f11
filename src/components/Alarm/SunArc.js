import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Circle } from "react-native-svg";
import { useSelector } from "react-redux";

import Chart from "@/components/Charts/Chart";
import TimeAxis from "@/components/Charts/TimeAxis";
import { useFormat } from "@/hooks/useFormat";
import { selectNow, selectZone } from "@/state/selectors/deviceSelectors";
import { selectPlace } from "@/state/selectors/settingsSelectors";
import { colors } from "@/theme";
import { linearScale } from "@/utils/numbers";
import { sunPath } from "@/utils/sun/sunPath";

import SunCurve from "./SunCurve";
import WakeMark from "./WakeMark";

const MARGIN = { top: 20, bottom: 22 };
const GLOW_RADII = [14, 10];

/** The sun's height through the day, with the sun as it stands now and the wake time. */
const SunArc = ({ wakeAt, armed }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useSelector(selectNow);
    const zone = useSelector(selectZone);
    const path = sunPath(useSelector(selectPlace), now, wakeAt, zone);
    const time = format.time(wakeAt);

    const draw = (plot) => {
        const x = linearScale([path.from, path.to], [plot.left, plot.right]);
        const y = linearScale([path.low, path.high], [plot.bottom - 12, plot.top]);
        const pointAt = (at) => ({ cx: x(at), cy: y(path.heightAt(at)) });
        const sunIsUp = path.heightAt(now) > 0;
        return (
            <>
                <TimeAxis plot={plot} scale={x} values={path.ticks} zone={zone} />
                <SunCurve
                    plot={plot}
                    horizon={y(0)}
                    points={path.samples.map(({ at, height }) => [x(at), y(height)])}
                />
                {now >= path.from && (
                    <>
                        {sunIsUp &&
                            GLOW_RADII.map((r) => (
                                <Circle
                                    key={r}
                                    {...pointAt(now)}
                                    r={r}
                                    fill={colors.accentSoft}
                                />
                            ))}
                        <Circle
                            {...pointAt(now)}
                            r={6}
                            fill={sunIsUp ? colors.accent : colors.night}
                            stroke={colors.accent}
                            strokeWidth={1.5}
                        />
                    </>
                )}
                <WakeMark {...pointAt(wakeAt)} label={time} armed={armed} />
            </>
        );
    };

    return (
        <Chart label={t("alarm.sunrise.arc", { time })} height={124} margin={MARGIN}>
            {draw}
        </Chart>
    );
};

export default memo(SunArc);

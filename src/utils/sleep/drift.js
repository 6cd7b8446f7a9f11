import { MINUTE } from "@/utils/time/units";

/** A slow wander within `reach` points, so that no pixel is lit all night. */
export const driftAt = (now, reach) => {
    const minute = Math.floor(now / MINUTE);
    return [
        { translateX: Math.round(reach.x * Math.sin(minute / 3)) },
        { translateY: Math.round(reach.y * Math.sin(minute / 7)) }
    ];
};

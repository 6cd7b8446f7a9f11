const EARTH_RADIUS_KM = 6371;
const RADIAN = Math.PI / 180;

const haversine = (degrees) => Math.sin((degrees * RADIAN) / 2) ** 2;

/** Along the surface, by the shortest way. */
export const distanceKm = (from, to) => {
    const chord =
        haversine(to.lat - from.lat) +
        Math.cos(from.lat * RADIAN) *
            Math.cos(to.lat * RADIAN) *
            haversine(to.lon - from.lon);
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, chord)));
};

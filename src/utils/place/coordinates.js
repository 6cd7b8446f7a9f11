// Adding 0 turns −0 into 0.
const roundDegrees = (degrees) => Number(degrees.toFixed(2)) + 0;

/** Two decimals: about a kilometre, or a few seconds of sunrise. Nothing finer is kept. */
export const roundPlace = ({ lat, lon }) => ({
    lat: roundDegrees(lat),
    lon: roundDegrees(lon)
});

export const hasPlace = ({ lat = null, lon = null }) => lat !== null && lon !== null;

import { SCENES } from "../../test/scenes";
import { SIZES } from "./camera";

const PICTURES = {
    alarm: "alarm-dawn",
    night: "night-tracking",
    detail: "detail-full",
    energy: "energy-30-nights"
};

/** The pictures that the README shows. */
export const README_JOBS = Object.entries(PICTURES).map(([picture, name]) => ({
    name: `${picture} (README)`,
    setting: {
        scene: SCENES[name],
        tag: "en-GB",
        viewport: SIZES.phone,
        deviceScaleFactor: 1.5
    },
    shoot: (page) => page.screenshot({ path: `docs/pictures/${picture}.png` })
}));

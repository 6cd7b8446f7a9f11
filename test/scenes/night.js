import { MINUTE } from "@/utils/time/units";

import { LONG_LABEL, WORK, sleeper } from "./people";
import { scene } from "./scene";
import { advance, fail, press, setPhone } from "./steps";

const goToBed = press("night.goToBed");
const options = press("night.options.title");
const stop = press("night.stop.button");
const firstNap = ({ page }) => page.getByRole("button", { name: /^20/ }).click();

const SMART = sleeper({ windDownMin: 0, smartWakeMin: 20 }, { premium: true });
const at = (time) =>
    sleeper(
        { windDownMin: 0, sunriseEnabled: false },
        { now: `2027-01-12T${time}:00Z`, alarms: [WORK] }
    );

export const night = {
    winding: scene("night.status.winding", sleeper(), goToBed),
    tracking: scene("night.wake.smart", SMART, goToBed, advance(4 * MINUTE)),
    "no-alarm": scene("night.wake.none", {}, goToBed),
    nap: scene(
        "night.stop.button",
        sleeper({}, { now: "2027-01-11T14:00:00Z" }),
        press("night.nap.button"),
        firstNap
    ),
    failing: scene(
        "night.status.lowBattery",
        {
            ...SMART,
            alarms: [{ ...WORK, label: LONG_LABEL }],
            permissions: { microphone: "denied" }
        },
        goToBed,
        setPhone({ battery: { level: 0.04, charging: false } }),
        fail("storage", "multiSet"),
        advance(6 * MINUTE)
    ),
    "dawn-early": scene("night.status.tracking", at("06:48"), goToBed),
    "dawn-middle": scene("night.status.tracking", at("06:53"), goToBed),
    "dawn-late": scene("night.status.tracking", at("06:59"), goToBed),
    options: scene("night.options.dawn.detail", SMART, goToBed, options),
    "options-locked": scene("common.premium.badge", sleeper(), goToBed, options),
    stop: scene("night.stop.tooShort", sleeper(), goToBed, stop),
    "stop-near-alarm": scene("night.stop.staysArmed", at("06:10"), goToBed, stop)
};

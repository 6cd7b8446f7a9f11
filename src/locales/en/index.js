import about from "./about.json";
import alarm from "./alarm.json";
import common from "./common.json";
import energy from "./energy.json";
import night from "./night.json";
import onboarding from "./onboarding.json";
import paywall from "./paywall.json";
import place from "./place.json";
import profile from "./profile.json";
import ring from "./ring.json";
import sleep from "./sleep.json";
import sounds from "./sounds.json";
import transfer from "./transfer.json";

export default {
    about,
    alarm,
    common,
    energy,
    night,
    onboarding,
    paywall,
    place,
    profile,
    ring,
    sleep,
    sounds,
    transfer
};

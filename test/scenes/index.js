import { alarm } from "./alarm";
import { detail } from "./detail";
import { editor } from "./editor";
import { energy } from "./energy";
import { night } from "./night";
import { onboarding } from "./onboarding";
import { paywall } from "./paywall";
import { place } from "./place";
import { profile } from "./profile";
import { ringing } from "./ringing";
import { shell } from "./shell";
import { sleep } from "./sleep";
import { transfer } from "./transfer";

const AREAS = {
    onboarding,
    alarm,
    editor,
    place,
    night,
    ringing,
    sleep,
    detail,
    energy,
    profile,
    paywall,
    transfer,
    shell
};

/** Every screen, sheet and dialog in each of its states, by names such as "alarm-empty". */
export const SCENES = Object.fromEntries(
    Object.entries(AREAS).flatMap(([area, scenes]) =>
        Object.entries(scenes).map(([name, scene]) => [`${area}-${name}`, scene])
    )
);

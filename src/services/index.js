import { Microphone, Speaker } from "./audio";
import { BillingService } from "./billing";
import { Device, Display, Pickers, Timekeeper } from "./device";
import { Documents, Files, Storage } from "./files";
import { Scheduler } from "./scheduler";
import { Battery, Locator, Motion } from "./sensors";

const INTERFACES = {
    battery: Battery,
    billing: BillingService,
    clock: Timekeeper,
    device: Device,
    display: Display,
    documents: Documents,
    files: Files,
    locator: Locator,
    microphone: Microphone,
    motion: Motion,
    pickers: Pickers,
    scheduler: Scheduler,
    speaker: Speaker,
    storage: Storage
};

/** Throws unless an entry handed in every service, whole. */
export const checkServices = (services) => {
    Object.entries(INTERFACES).forEach(([name, check]) => check(services[name]));
};

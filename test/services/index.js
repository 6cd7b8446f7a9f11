import { createMicrophone, createSpeaker } from "./audio";
import { createBilling, forgettingPurchase } from "./billing";
import { createManualClock } from "./clock";
import { createDevice, createDisplay } from "./device";
import { createDocuments, createFiles, createStorage } from "./files";
import { observed } from "./observed";
import { createPhone } from "./phone";
import { createScheduler } from "./scheduler";
import { createBattery, createLocator, createMotion } from "./sensors";

export const DEFAULT_NOW = "2027-01-11T22:00:00Z";

/**
 * An in-memory stand-in for every service, on one pretend `phone`. The options are `now`
 * (ISO or milliseconds) and any field of the phone. `calls` lists what was called, in order.
 */
export const createTestServices = ({ now = DEFAULT_NOW, ...state } = {}) => {
    const phone = createPhone(state);
    const clock = createManualClock(new Date(now).getTime());
    const files = createFiles(phone);
    const microphone = createMicrophone(phone, clock);
    const calls = [];

    const services = Object.entries({
        battery: createBattery(phone),
        billing: createBilling(phone, clock),
        device: createDevice(phone),
        display: createDisplay(phone),
        documents: createDocuments(),
        files,
        locator: createLocator(phone),
        microphone,
        motion: createMotion(phone, clock),
        scheduler: createScheduler(phone, clock),
        speaker: createSpeaker(phone, clock, { files, microphone }),
        storage: forgettingPurchase(createStorage(), phone)
    }).map(([name, service]) => [name, observed(name, service, calls)]);

    return {
        ...Object.fromEntries(services),
        clock,
        pickers: { TimeInput: "TimeInput", DateInput: "DateInput" },
        phone,
        calls
    };
};

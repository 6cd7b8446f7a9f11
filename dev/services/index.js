import { createBilling, forgettingPurchase } from "../../test/services/billing";
import { createDevice, createDisplay } from "../../test/services/device";
import { createScheduler } from "../../test/services/scheduler";
import { createBattery, createMotion } from "../../test/services/sensors";
import DateInput from "../pickers/DateInput";
import TimeInput from "../pickers/TimeInput";
import { createBusy } from "./busy";
import { createDevClock } from "./clock";
import { devDocuments } from "./documents";
import { createDevFiles } from "./files";
import { createDevLocator } from "./locator";
import { createDevMicrophone } from "./microphone";
import { createDevSpeaker } from "./speaker";
import { createDevStorage } from "./storage";

/** The browser's own storage, sound, location and microphone, and stand-ins for the rest. */
export const createDevServices = (phone) => {
    const { counting, drain } = createBusy();
    const clock = createDevClock(drain);
    const files = counting(createDevFiles(phone));
    const microphone = createDevMicrophone(phone);

    return {
        battery: createBattery(phone),
        billing: createBilling(phone, clock),
        clock,
        device: createDevice(phone),
        display: createDisplay(phone),
        documents: devDocuments,
        files,
        locator: createDevLocator(phone),
        // The clock goes on while a permission prompt is open.
        microphone: { ...microphone, ...counting({ start: microphone.start }) },
        motion: createMotion(phone, clock),
        pickers: { TimeInput, DateInput },
        scheduler: createScheduler(phone, clock),
        speaker: counting(createDevSpeaker(phone, files)),
        storage: counting(forgettingPurchase(createDevStorage(), phone))
    };
};

import { createMicrophone } from "./audio/microphone";
import { createSpeaker } from "./audio/speaker";
import { createBattery } from "./battery";
import { createBilling } from "./billing/billing";
import { createClock } from "./clock";
import { createDevice } from "./device";
import { createDisplay } from "./display";
import { createDocuments } from "./files/documents";
import { createFiles } from "./files/files";
import { createLocator } from "./locator";
import { createMotion } from "./motion";
import { createScheduler } from "./notifications/scheduler";
import DateInput from "./pickers/DateInput";
import TimeInput from "./pickers/TimeInput";
import { createStorage } from "./storage";

/** Call it once, at launch: notifications and purchases are listened for from then on. */
export const createPhoneServices = () => ({
    battery: createBattery(),
    billing: createBilling(),
    clock: createClock(),
    device: createDevice(),
    display: createDisplay(),
    documents: createDocuments(),
    files: createFiles(),
    locator: createLocator(),
    microphone: createMicrophone(),
    motion: createMotion(),
    pickers: { DateInput, TimeInput },
    scheduler: createScheduler(),
    speaker: createSpeaker(),
    storage: createStorage()
});

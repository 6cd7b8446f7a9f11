import * as v from "valibot";

import { CAP, planNotifications } from "@/utils/alarms/plan";
import { timelineOf } from "@/utils/alarms/timeline";
import { instant } from "@/utils/model/fields";
import { Ring, Setup } from "@/utils/model/ring";
import { toIso, toMs } from "@/utils/time/units";

import { readInputs } from "./readInputs";

const withIds = (alarms) => alarms.map((alarm, n) => ({ id: `alarm-${n}`, ...alarm }));

const Input = v.object({
    now: instant,
    platform: v.optional(v.picklist(Object.keys(CAP)), "ios"),
    zone: Setup.entries.zone,
    settings: v.optional(Setup.entries.settings, {}),
    alarms: v.pipe(
        v.optional(v.array(v.looseObject({})), []),
        v.transform(withIds),
        Setup.entries.alarms
    )
});

const planFor = ({ now: iso, platform, ...setup }) => {
    const now = toMs(iso);
    const { upcoming } = timelineOf(v.parse(Ring, { basis: { at: now, setup } }));
    return planNotifications({ now, zone: setup.zone, platform, upcoming }).map(
        ({ at, kind }) => ({ at: toIso(at), kind })
    );
};

export const run = (files) => readInputs(files, Input).map(planFor);

import * as v from "valibot";

import { between } from "@/utils/model/fields";
import { estimateStages } from "@/utils/sleep/stages";

import { readInputs } from "./readInputs";

const Motions = v.array(v.nullable(between(0, 1)));

export const run = (files) =>
    readInputs(files, Motions).map((motions) => estimateStages(motions).stages);

import * as v from "valibot";

import { decodeFile } from "./decodeFile";

const decodeInputs = (bytes, schema) => {
    const entries = JSON.parse(new TextDecoder().decode(bytes));
    const result = v.safeParse(v.array(schema), entries);
    if (result.success) return result.output;
    const [issue] = result.issues;
    throw new Error(`${v.getDotPath(issue) ?? "top level"}: ${issue.message}`);
};

/** The entries of each file's JSON array in turn. Throws for a field that does not fit. */
export const readInputs = (files, schema) =>
    files.flatMap((file) => decodeFile(file, (bytes) => decodeInputs(bytes, schema)));

import { readFileSync } from "node:fs";
import * as v from "valibot";

/** Reads a JSON array whose entries fit a schema, or says which field does not. */
export const readInputs = (file, schema) => {
    const result = v.safeParse(v.array(schema), JSON.parse(readFileSync(file, "utf8")));
    if (result.success) return result.output;
    const [issue] = result.issues;
    throw new Error(`${file}: ${v.getDotPath(issue) ?? "top level"}: ${issue.message}`);
};

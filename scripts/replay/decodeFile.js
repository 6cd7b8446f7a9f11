import { readFileSync } from "node:fs";

/** Gives `decode(bytes)`. Whatever goes wrong is reported under the file's name. */
export const decodeFile = (file, decode) => {
    try {
        return decode(readFileSync(file));
    } catch (error) {
        throw new Error(`${file}: ${error.message}`);
    }
};

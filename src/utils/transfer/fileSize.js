import { Refusal } from "./refusal";

const FILE_MAX_MB = 100;

export const checkSize = (bytes) => {
    if (bytes > FILE_MAX_MB * 1e6) throw new Refusal("tooLarge", { limit: FILE_MAX_MB });
};

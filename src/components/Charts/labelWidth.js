import { sum } from "@/utils/numbers";

/** SVG text cannot be measured before it is drawn. East Asian characters are square. */
export const labelWidth = (text) =>
    sum([...text].map((char) => (char >= "\u2e80" ? 11 : 6.2)));

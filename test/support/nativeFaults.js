const isText = (node) => typeof node === "string" && node !== "";

const faultsOf = ({ type, props, children }) => {
    const { min, max, now } = props.accessibilityValue ?? {};
    const values = [
        min,
        max,
        now,
        ...["min", "max", "now"].map((end) => props[`aria-value${end}`])
    ];
    return [
        type !== "Text" && children?.some(isText) && `text in a ${type}`,
        /NaN|null|undefined|Infinity/.test(props.d ?? "") && `the path ${props.d}`,
        values.some((value) => !Number.isInteger(value ?? 0)) &&
            `a fractional value in a ${type}`
    ].filter(Boolean);
};

/** What a browser lets pass in a rendered tree, and a phone drops or crashes on. */
export const nativeFaults = (tree) =>
    [tree]
        .flat()
        .filter((node) => node?.type)
        .flatMap((node) => [...faultsOf(node), ...nativeFaults(node.children)]);

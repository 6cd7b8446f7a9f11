/**
 * Runs in the page, so it can use nothing outside itself. Lists text that is cut off, broken
 * within a word or overlapping, and targets that are too small, on the topmost layer.
 */
export const layoutFaults = () => {
    const SLACK = 1;
    const TARGET = 44;
    const CONTROLS =
        "a, button, input, textarea, [role=button], [role=link], [role=tab], [role=switch], [role=radio], [role=checkbox], [role=slider]";
    // A line may end at a space, a dash, a slash, a soft hyphen or an East Asian character.
    const WORDS = /[^ \n\-–—/\u00ad\u200b\u2e80-\uffef]+/g;

    const root =
        [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
    const faults = new Set();
    const isShown = (element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    const boxOf = (element) => element.getBoundingClientRect();
    const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
    const isOpaque = (element) =>
        /^rgb\(/.test(getComputedStyle(element).backgroundColor);
    const ancestry = (element) =>
        element ? [element, ...ancestry(element.parentElement)] : [];

    const linesOf = (node, from = 0, to = node.length) => {
        const range = document.createRange();
        range.setStart(node, from);
        range.setEnd(node, to);
        return [...range.getClientRects()].filter(({ width }) => width > 0);
    };

    // A line's box is taller than its letters, and a space may hang past its end.
    const inkOf = (node) =>
        [...node.data.matchAll(/\S+/g)]
            .flatMap(({ 0: run, index }) => linesOf(node, index, index + run.length))
            .map(({ left, right, top, bottom, height }) => ({
                left,
                right,
                top: top + height / 5,
                bottom: bottom - height / 5
            }));

    const texts = [...root.querySelectorAll("*")]
        .filter(isShown)
        .flatMap((element) => [...element.childNodes])
        .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim())
        .map((node) => {
            const frames = ancestry(node.parentElement).filter(
                (frame) =>
                    frame.tagName === "svg" ||
                    (!frame.ownerSVGElement &&
                        !/inline$|contents/.test(getComputedStyle(frame).display))
            );
            const layer = frames.find((frame) => scrolls(frame) || isOpaque(frame));
            return {
                node,
                frames: frames.filter((frame) => root.contains(frame)),
                layer,
                ink: inkOf(node)
            };
        });

    for (const { node, frames, ink } of texts) {
        const scroller = frames.findIndex(scrolls);
        const spills = frames
            .map(boxOf)
            .some((box, depth) =>
                ink.some(
                    ({ left, right, top, bottom }) =>
                        left < box.left - SLACK ||
                        right > box.right + SLACK ||
                        ((scroller < 0 || depth < scroller) &&
                            (top < box.top - SLACK || bottom > box.bottom + SLACK))
                )
            );
        if (spills) faults.add(`Cut off or spilling: ${node.data}`);

        for (const { 0: word, index } of node.data.matchAll(WORDS)) {
            // After a soft hyphen, the first letter's range takes in the hyphen too.
            const from = node.data[index - 1] === "\u00ad" ? index + 1 : index;
            const lines = linesOf(node, from, index + word.length);
            if (lines.some(({ top }) => top > lines[0].top + lines[0].height / 2))
                faults.add(`Broken within a word: ${word}`);
        }
    }

    const cross = (a, b) =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0;
    texts.forEach((one, index) => {
        for (const other of texts.slice(index + 1)) {
            if (
                one.layer === other.layer &&
                one.ink.some((a) => other.ink.some((b) => cross(a, b)))
            )
                faults.add(`Overlapping: ${one.node.data} / ${other.node.data}`);
        }
    });

    for (const element of [...root.querySelectorAll("*")].filter(isShown)) {
        const { left, right, width, height } = boxOf(element);
        const name = element.ariaLabel ?? element.textContent.slice(0, 60);
        if (scrolls(element) && element.scrollWidth > element.clientWidth + SLACK)
            faults.add(`Wider than its page: ${name}`);
        if (!element.matches(CONTROLS)) continue;
        if (Math.round(Math.min(width, height)) < TARGET)
            faults.add(`Small target: ${name}`);
        if (left < -SLACK || right > window.innerWidth + SLACK)
            faults.add(`Off the screen: ${name}`);
    }

    return [...faults];
};

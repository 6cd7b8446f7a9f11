import axe from "axe-core";

/** What axe finds serious or critical on the page, a line for each element. */
export const axeFaults = async (page) => {
    // Some rules pass over whatever is scrolled out of sight.
    await page.setViewportSize({ ...page.viewportSize(), height: 3200 });
    await page.evaluate(axe.source);
    const violations = await page.evaluate(async () => {
        const results = await window.axe.run({ resultTypes: ["violations"] });
        return results.violations;
    });

    return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

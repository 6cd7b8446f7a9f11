/** Presses buttons by name, one after another. */
export const tap = async (page, ...names) => {
    for (const name of names) await page.getByRole("button", { name }).click();
};

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

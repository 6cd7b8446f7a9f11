/** The closed nights of the app in a browser, newest first. */
export const nightsOf = async (app) =>
    Object.values((await app.state("nights")).months)
        .flat()
        .sort((a, b) => Date.parse(b.start) - Date.parse(a.start));

/** Its pending first rings, nearest first. */
export const ringsOf = async (app) =>
    (await app.pending()).filter(({ payload }) => payload.kind === "ring");

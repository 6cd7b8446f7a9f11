/** Calls `effect`, within the dispatch, whenever what any of the selectors gives changes. */
export const followState = (listen, selectors, effect) =>
    listen({
        predicate: (_, state, before) =>
            selectors.some((select) => select(state) !== select(before)),
        effect: () => effect()
    });

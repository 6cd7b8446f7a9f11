/** Lets touches and drawing through between the slices of a long job. */
export const yieldToScreen = () => new Promise((resolve) => setTimeout(resolve));

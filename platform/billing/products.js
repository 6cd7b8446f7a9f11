/** What is on sale, under the same ids in both stores. */
export const PRODUCTS = [
    { id: "app.eastsill.premium.yearly", source: "subscription", type: "subs" },
    { id: "app.eastsill.premium.lifetime", source: "lifetime", type: "in-app" }
];

export const findProduct = (productId) => PRODUCTS.find(({ id }) => id === productId);

/** The bundled pages of text, with their icons. */
export const PAGE_ICONS = new Map([
    ["privacy", "shield-checkmark-outline"],
    ["terms", "document-text-outline"],
    ["credits", "heart-outline"]
]);

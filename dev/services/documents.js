const asDocument = (file) => ({
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer())
});

/** The browser's file chooser, and a download in place of the share sheet. */
export const devDocuments = {
    pick: (kind) =>
        new Promise((resolve) => {
            const input = document.createElement("input");
            const finish = () => {
                input.remove();
                resolve(input.files[0] ? asDocument(input.files[0]) : null);
            };
            Object.assign(input, {
                type: "file",
                accept: kind === "audio" ? "audio/*" : "",
                hidden: true,
                onchange: finish,
                oncancel: finish
            });
            document.body.append(input);
            input.click();
        }),
    share: async ({ name, mimeType, bytes }) => {
        const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
        Object.assign(document.createElement("a"), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), 60_000);
    }
};

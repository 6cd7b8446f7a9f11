const { once } = require("node:events");
const { createServer } = require("node:http");
const sirv = require("sirv");

const { contextOptions } = require("./browserOptions");

/** Serves the exported web build unless APP_URL names another. Resolves to its stop. */
exports.serveBuild = async () => {
    if (process.env.APP_URL) return () => {};
    const { hostname, port } = new URL(contextOptions.baseURL);
    const server = createServer(sirv("dev/dist", { single: true, etag: true }));
    await once(server.listen(port, hostname), "listening");
    return () => server.close().closeAllConnections();
};

module.exports = {
    name: "Eastsill",
    slug: "eastsill-dev",
    platforms: ["web"],
    userInterfaceStyle: "dark",
    web: {
        bundler: "metro",
        output: "single",
        // An export would look for a relative path from the working directory.
        favicon: require.resolve("../assets/icons/favicon.png")
    }
};

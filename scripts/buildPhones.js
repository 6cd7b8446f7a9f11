// Exports the iOS and Android bundles, and fails if one is too big or holds a stand-in.
const { execFileSync } = require("node:child_process");
const { readFileSync, statSync } = require("node:fs");
const { join } = require("node:path");

const PLATFORMS = ["ios", "android"];
const MAX_BYTES = 6e6;
const NOT_SHIPPED = /^\/(dev|test|scripts)\//;
const OUTPUT = "dist";

// React Native ships no Hermes compiler for Linux on Arm.
const hasCompiler = !(process.platform === "linux" && process.arch === "arm64");

const readJson = (file) => JSON.parse(readFileSync(join(OUTPUT, file), "utf8"));

const findFaults = (platform) => {
    const { bundle } = readJson("metadata.json").fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);
    const { size } = statSync(join(OUTPUT, bundle));
    console.log(
        `${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} files`
    );

    return [
        ...sources
            .filter((file) => NOT_SHIPPED.test(file))
            .map((file) => `holds ${file}`),
        // Otherwise a change in how sources are named would pass every bundle.
        !sources.includes("/platform/index.js") && "lacks /platform/index.js",
        hasCompiler && size > MAX_BYTES && `is over ${MAX_BYTES / 1e6} MB`
    ]
        .filter(Boolean)
        .map((fault) => `The ${platform} bundle ${fault}`);
};

execFileSync(
    process.execPath,
    [
        require.resolve("./expo"),
        ...["export", "--source-maps", "--output-dir", OUTPUT],
        ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
        ...(hasCompiler ? [] : ["--no-bytecode"])
    ],
    { stdio: "inherit" }
);

const faults = PLATFORMS.flatMap(findFaults);
faults.forEach((fault) => console.error(fault));
process.exitCode = faults.length ? 1 : 0;

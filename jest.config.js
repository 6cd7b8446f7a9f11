const expoPreset = require("jest-expo/jest-preset");

const ESM_PACKAGES = ["uuid", "immer", "@reduxjs", "react-redux", "d3-", "suncalc"];
const NATIVE_PACKAGES = [
    "(jest-)?react-native",
    "@react-native",
    "@?expo",
    "standard-navigation"
];

const except = (packages) => [`/node_modules/(?!${packages.join("|")})`];
const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            // Rules, state and runtime need no React Native, and start faster without it.
            displayName: "unit",
            roots: ["<rootDir>/test/unit"],
            moduleNameMapper,
            setupFiles: ["<rootDir>/test/support/seedProperties.js"],
            transform: {
                "\\.m?js$": [
                    "babel-jest",
                    {
                        configFile: false,
                        plugins: ["@babel/plugin-transform-modules-commonjs"]
                    }
                ]
            },
            transformIgnorePatterns: except(["uuid", "d3-"])
        },
        {
            displayName: "native",
            preset: "jest-expo",
            roots: ["<rootDir>/test/screens", "<rootDir>/test/platform"],
            moduleNameMapper,
            transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
            transformIgnorePatterns: except([...NATIVE_PACKAGES, ...ESM_PACKAGES])
        }
    ]
};

const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const SHIPPED = ["index.js", "app", "src", "platform"];

// Imports run one way: each folder on the left may not import those on the right.
const LAYERS = [
    [SHIPPED, ["dev", "test", "scripts"]],
    [["app", "src", "scripts"], ["platform"]],
    [["src"], ["app"]],
    [["app"], ["src/hooks", "src/state", "src/runtime", "src/utils"]],
    [["src/components", "src/hooks"], ["src/runtime"]],
    [["src/hooks"], ["src/components"]],
    [["src/runtime"], ["src/components", "src/hooks"]],
    [["src/state"], ["src/components", "src/hooks", "src/runtime"]],
    [
        ["src/utils", "src/services"],
        ["src/components", "src/hooks", "src/runtime", "src/state"]
    ]
];

const CLOCK_MESSAGE = "Take the time as an argument, or from the clock service.";

module.exports = defineConfig([
    globalIgnores(["**/dist", "**/.expo", "test-results"]),
    expo,
    {
        settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
        rules: {
            "import/named": "error",
            "import/no-named-as-default-member": "off",
            "import/no-restricted-paths": [
                "error",
                { zones: LAYERS.map(([target, from]) => ({ target, from })) }
            ]
        }
    },
    {
        files: ["src/**"],
        rules: {
            "no-console": "error",
            "no-restricted-properties": [
                "error",
                { object: "Date", property: "now", message: CLOCK_MESSAGE }
            ],
            "no-restricted-syntax": [
                "error",
                {
                    selector: "NewExpression[callee.name='Date'][arguments.length=0]",
                    message: CLOCK_MESSAGE
                }
            ]
        }
    },
    {
        files: ["src/{utils,services,state,runtime}/**"],
        rules: {
            "no-restricted-imports": [
                "error",
                { patterns: [{ regex: "^(react|expo|@expo|@react-native)" }] }
            ]
        }
    },
    {
        files: ["{scripts,test,plugins}/**", "**/*.config.js"],
        languageOptions: { globals: globals.node }
    },
    { files: ["test/**"], languageOptions: { globals: globals.jest } }
]);

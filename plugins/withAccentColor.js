const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

// Tints Android's date and time dialogs. The picker's own plugin would turn them light.
const withAccentColor = (config) =>
    withAndroidStyles(config, (mod) => {
        mod.modResults = assignStylesValue(mod.modResults, {
            add: true,
            parent: getAppThemeGroup(),
            name: "colorAccent",
            value: "@color/colorPrimary"
        });
        return mod;
    });

module.exports = withAccentColor;

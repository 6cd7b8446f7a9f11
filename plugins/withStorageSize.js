const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// AsyncStorage holds 6 MB on Android by default, which a few years of nights would fill.
const withStorageSize = (config, { megabytes }) =>
    withGradleProperties(config, (mod) => {
        mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            "AsyncStorage_db_size_in_MB",
            String(megabytes)
        );
        return mod;
    });

module.exports = withStorageSize;

const { withEntitlementsPlist } = require("expo/config-plugins");

// Takes out the push entitlement that expo-notifications adds. Mods run from the last
// plugin to the first, so this one is listed before that one.
const withLocalNotificationsOnly = (config) =>
    withEntitlementsPlist(config, (mod) => {
        delete mod.modResults["aps-environment"];
        return mod;
    });

module.exports = withLocalNotificationsOnly;

// Runs the Expo CLI without its network look-ups, the same way in every shell.
process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";

require("expo/bin/cli");

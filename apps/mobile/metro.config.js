const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(process.cwd());
// The web scanner's decoder ships with the app, since a door cannot count on reaching a CDN.
config.resolver.assetExts.push("wasm");
// The default spares a core, which on two cores doubles the time of a build.
config.maxWorkers = availableParallelism();

// Settings are inlined into cached files, so a build after editing .env would keep the old ones.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_FIREBASE_")),
);

module.exports = config;

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(process.cwd());
// The web scanner's decoder ships with the app, since a door cannot count on reaching a CDN.
config.resolver.assetExts.push("wasm");

module.exports = config;

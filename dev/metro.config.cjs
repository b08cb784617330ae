module.exports = require("@banquette/mobile/metro.config");

const appConfig = require("../../apps/mobile/metro.config");

// A debug build asks Metro for the project root's index.js, so this serves the dev entry point.
module.exports = { ...appConfig, projectRoot: __dirname };

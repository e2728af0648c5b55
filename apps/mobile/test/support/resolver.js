const resolveForReanimated = require("react-native-reanimated/jest/resolver");

/** The CommonJS build of @gorhom/bottom-sheet reads every export of react-native, which loads absent native modules. */
function preferSource(manifest) {
  return manifest.name === "@gorhom/bottom-sheet"
    ? { ...manifest, main: manifest["react-native"] }
    : manifest;
}

module.exports = (request, options) =>
  resolveForReanimated(request, { ...options, packageFilter: preferSource });

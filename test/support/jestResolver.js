const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Babel cannot find the worklets in this package's CommonJS build, so use the entry that Metro does.
function selectEntryPoint(manifest, directory) {
  return directory.includes('react-native-gesture-handler') && manifest['react-native']
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: selectEntryPoint });

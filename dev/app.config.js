const { expo } = require('../app.json');

module.exports = {
  name: 'Cutcard demo',
  slug: 'cutcard-demo',
  scheme: 'cutcard-demo',
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  backgroundColor: expo.backgroundColor,
  experiments: { reactCompiler: true },
};

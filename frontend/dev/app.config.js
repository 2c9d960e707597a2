const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  backgroundColor: expo.backgroundColor,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

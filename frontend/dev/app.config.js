const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  backgroundColor: expo.backgroundColor,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

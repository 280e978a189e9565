const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

// Only the dev server reads this configuration. Native builds use the root's.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};

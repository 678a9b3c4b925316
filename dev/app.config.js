const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

// The native project is built from the root configuration; this one only serves the dev entry.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

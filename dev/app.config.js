// The native project is built from the root configuration; this one only serves the dev entry.
module.exports = {
  ...require('../app.json').expo,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

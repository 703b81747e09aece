const { name, slug, version, scheme, orientation, userInterfaceStyle } = require('../app.config');

// This root runs in a browser and in Expo Go, where native settings and plugins don't apply.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/icon.png') },
};

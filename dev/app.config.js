const { name, slug, scheme, orientation, userInterfaceStyle, web } = require('../app.json').expo;

// Icons and plugins are omitted: they configure native builds, which are made from the root.
module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { ...web, favicon: `../${web.favicon}` },
};

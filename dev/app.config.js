const path = require('node:path');
const { getConfig } = require('expo/config');

const rootDirectory = path.dirname(module.path);
const { exp: config } = getConfig(rootDirectory, { isPublicConfig: true, skipPlugins: true });

// Asset paths are relative to the root. Native binaries build from there, so plugins are not needed here.
module.exports = {
  ...config,
  icon: path.join('..', config.icon),
  web: { ...config.web, favicon: path.join(rootDirectory, config.web.favicon) },
  android: { package: config.android.package },
};

const { execFileSync } = require('node:child_process');
const path = require('node:path');

/**
 * Gives release bundles an icon font with only the icons that the source names, since the whole font is a
 * quarter of the first load. Development keeps the whole font, so that a new icon shows without a restart.
 */
module.exports = function subsetIcons(config) {
  const folder = path.join(config.projectRoot, 'assets/generated');
  execFileSync(process.execPath, [require.resolve('../../scripts/subset-icons.js'), folder]);

  const resolveOthers = config.resolver.resolveRequest;
  config.resolver.resolveRequest = (context, name, platform) => {
    const file = context.dev ? undefined : /\/(MaterialIcons\.(?:ttf|json))$/.exec(name)?.[1];
    return (resolveOthers ?? context.resolveRequest)(
      context,
      file ? path.join(folder, file) : name,
      platform,
    );
  };
  return config;
};

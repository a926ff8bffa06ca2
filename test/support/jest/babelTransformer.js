const { createHash } = require('node:crypto');

const babelJest = require('babel-jest');

const TOOL_VERSIONS = ['babel-preset-expo', 'react-native-worklets'].map(
  (packageName) => require(`${packageName}/package.json`).version,
);

/**
 * babel-jest with Expo's preset. Its own cache key includes the whole project configuration, which
 * would make every Jest project transform React Native again.
 */
function createTransformer({ platform }) {
  const options = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    babelrc: false,
    configFile: false,
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
  return {
    ...babelJest.createTransformer(options),
    getCacheKey: (sourceText, sourcePath, { instrument }) =>
      createHash('sha1')
        .update(JSON.stringify([TOOL_VERSIONS, options, sourcePath, instrument]))
        .update(sourceText)
        .digest('hex'),
  };
}

module.exports = { createTransformer };

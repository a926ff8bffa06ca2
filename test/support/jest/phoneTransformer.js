const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const LIBRARY_PATH_PATTERN = /[\\/]node_modules[\\/]/;
const TYPESCRIPT_PATH_PATTERN = /\.tsx?$/;

const TOOL_VERSIONS = ['@swc/core', 'babel-preset-expo', 'react-native-worklets'].map(
  (packageName) => require(`${packageName}/package.json`).version,
);
const TRANSFORMER_SOURCE = readFileSync(__filename, 'utf8');

function createBabelTransformer(platform) {
  return babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    babelrc: false,
    configFile: false,
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
}

function createSwcTransformer(platform, parser) {
  const transform = {
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
  };
  return swcJest.createTransformer({
    jsc: { target: 'es2022', parser, transform },
    module: { strictMode: false },
    sourceMaps: true,
    inputSourceMap: false,
  });
}

/** Reanimated's hooks take their dependencies from a Babel plugin. */
function needsWorkletsPlugin(sourceText, sourcePath) {
  return !LIBRARY_PATH_PATTERN.test(sourcePath) && sourceText.includes("from 'react-native-reanimated'");
}

/** Compiles with swc where it can, because Babel is several times slower. */
function createTransformer({ platform }) {
  const babelTransformer = createBabelTransformer(platform);
  const flowTransformer = createSwcTransformer(platform, {
    syntax: 'flow',
    all: true,
    components: true,
    enums: true,
    jsx: true,
  });
  const typeScriptTransformer = createSwcTransformer(platform);

  function selectTransformer(sourceText, sourcePath) {
    if (needsWorkletsPlugin(sourceText, sourcePath)) return babelTransformer;
    return TYPESCRIPT_PATH_PATTERN.test(sourcePath) ? typeScriptTransformer : flowTransformer;
  }

  return {
    process: (sourceText, sourcePath, options) =>
      selectTransformer(sourceText, sourcePath).process(sourceText, sourcePath, options),
    // The default key includes the whole project configuration, so no two projects would share a result.
    getCacheKey: (sourceText, sourcePath, { instrument }) =>
      createHash('sha1')
        .update(JSON.stringify([TOOL_VERSIONS, TRANSFORMER_SOURCE, platform, sourcePath, instrument]))
        .update(sourceText)
        .digest('hex'),
  };
}

module.exports = { createTransformer };

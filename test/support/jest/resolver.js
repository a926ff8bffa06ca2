const resolveForReactNative = require(require('jest-expo/jest-preset').resolver);

const SERVER_PACKAGE_PATTERN =
  /node_modules[\\/](firebase-admin|firebase-functions|@google-cloud|google-|gaxios|teeny-request|jwks-rsa)/;

/** App tests load firebase-admin beside React Native, and its dependencies need their Node builds. */
module.exports = (request, options) =>
  SERVER_PACKAGE_PATTERN.test(options.basedir)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForReactNative(request, options);

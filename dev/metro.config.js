const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName.replace(/^react-native(?=$|\/)/, 'react-native-web'),
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  // Metro's own terminal reporter needs Node 22.
  reporter: {
    update: event => {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  },
});

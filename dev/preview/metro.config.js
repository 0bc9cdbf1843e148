const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

const PAGE_PATH = path.join(__dirname, 'index.html');

function resolveWithWebRenderer(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function addPageRoute(metroMiddleware) {
  return (request, response, next) => {
    const [pathname] = request.url.split('?');
    if (pathname !== '/') {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    return fs.createReadStream(PAGE_PATH).pipe(response);
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: resolveWithWebRenderer,
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware: addPageRoute },
});

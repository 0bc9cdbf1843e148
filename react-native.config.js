const { existsSync } = require('node:fs');
const path = require('node:path');

const hasFirebaseConfiguration = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

// Crashlytics' symbol upload phase fails an Xcode build that has no GoogleService-Info.plist.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = {
  dependencies: hasFirebaseConfiguration ? {} : withoutSymbolUpload,
};

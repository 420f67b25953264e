/** Completes the iOS setup of the React Native Firebase 26.4 plugins. */
const { copyFileSync } = require('node:fs');
const path = require('node:path');

const { withAppDelegate, withDangerousMod } = require('expo/config-plugins');

const CONFIGURE_CALL = 'FirebaseApp.configure()';
const LAUNCH_METHOD_START = /didFinishLaunchingWithOptions launchOptions[^{]*\{\n/;

/** Firebase's plugin inserts the call at a line that the AppDelegate of Expo SDK 58 lacks. */
function withConfigureCall(config) {
  return withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (!appDelegate.contents.includes(CONFIGURE_CALL)) {
      appDelegate.contents = appDelegate.contents.replace(
        LAUNCH_METHOD_START,
        `$&    ${CONFIGURE_CALL}\n`,
      );
    }
    return modConfig;
  });
}

/** The build phase that uploads symbols reads the plist from ios/, not from the target directory. */
function withSymbolUploadPlist(config) {
  return withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      copyFileSync(
        path.resolve(projectRoot, modConfig.ios.googleServicesFile),
        path.join(platformProjectRoot, 'GoogleService-Info.plist'),
      );
      return modConfig;
    },
  ]);
}

module.exports = (config) => withSymbolUploadPlist(withConfigureCall(config));

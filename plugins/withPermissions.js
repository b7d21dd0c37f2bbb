const { withAndroidManifest, withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');
const { ios: permissionTexts } = require('../locales/en/system.json');

/**
 * What app.json has no setting for. It is listed first there, because the first plugin has the last word.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  withInfoPlist(config, (mod) => {
    Object.assign(mod.modResults, permissionTexts);
    return mod;
  });

  // expo-notifications asks for push, and every notification here is local.
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

  // Up to Android 9, expo-image-picker refuses to open the camera without this. Nothing needs it after that.
  return withAndroidManifest(config, (mod) => {
    for (const { $ } of mod.modResults.manifest['uses-permission'] ?? []) {
      if ($['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign($, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    }
    return mod;
  });
};

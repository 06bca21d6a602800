const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** With the Firebase files for crash reports, every phone would otherwise sign up with Google's push service. */
const withoutFcm = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = getMainApplicationOrThrow(manifest.modResults);
    // Firebase's manual asks for both.
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    addMetaDataItemToMainApplication(application, 'firebase_analytics_collection_enabled', 'false');
    return manifest;
  });

/** Local notifications need no such right, and a free Apple account cannot sign an app that asks for it. */
const withoutApns = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** expo-notifications prepares an app for remote push. This one only shows notifications of its own. */
module.exports = (config) => withoutApns(withoutFcm(config));

const { withEntitlementsPlist } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

// `blockedPermissions` would also take INTERNET from debug builds, which need it to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Takes away the ways in which data could leave the phone. It must be the first plugin listed:
 * mods run in reverse, and expo-notifications adds the push entitlement.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutNetwork(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidFile(withoutPush, {
    path: 'app/src/release/AndroidManifest.xml',
    text: RELEASE_MANIFEST,
  });
};

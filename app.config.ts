import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.billreminder.splitter';
const GREEN = '#006B4F';
const CATALOGUES = join(__dirname, 'src/i18n/locales');

/** ShortcutBadger, inside expo-notifications, asks for these. The app sets no count on its icon. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// The folder may also hold a system's own files, such as `.DS_Store` and `._en.json`.
const languages = readdirSync(CATALOGUES)
  .filter((file) => /^[\w-]+\.json$/.test(file))
  .map((file) => basename(file, '.json'));

/** The words that the system shows for the app. */
const wordsIn = (language: string): { name: string; faceId: string } =>
  JSON.parse(readFileSync(join(CATALOGUES, `${language}.json`), 'utf8')).app;

const config: ExpoConfig = {
  name: wordsIn('en').name,
  slug: 'bill-reminder-splitter',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    languages.map((language) => {
      const { name, faceId } = wordsIn(language);
      const ios = { CFBundleDisplayName: name, NSFaceIDUsageDescription: faceId };
      return [language, { ios, android: { app_name: name } }];
    }),
  ),
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: GREEN,
    },
    permissions: [
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // These come with the push and install-referrer libraries inside expo-notifications, which the app never calls.
      'android.permission.ACCESS_NETWORK_STATE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ...LAUNCHER_BADGE_PERMISSIONS,
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    './plugins/withoutNetwork',
    './plugins/withoutCloudBackup',
    './plugins/withAnsweredFetch',
    './plugins/withGradleMemory',
    // Built with Xcode 27, an app that has not adopted scenes dies at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN }],
    ['expo-local-authentication', { faceIDPermission: wordsIn('en').faceId }],
    ['expo-localization', { supportedLocales: languages, supportsRTL: true }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: GREEN }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;

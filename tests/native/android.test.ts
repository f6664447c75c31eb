import { describe, expect, test } from 'vitest';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import {
  linkedLibraries,
  MAVEN_PERMISSIONS,
  mergedPermissions,
  readFromEach,
} from './support/androidPermissions';
import { appNameIn } from './support/appName';
import { generateProject } from './support/prebuild';

const RESOURCES = 'app/src/main/res';

const project = generateProject('android');
const libraries = linkedLibraries();
const manifest = (sourceSet = 'main') => project.read(`app/src/${sourceSet}/AndroidManifest.xml`);
const application = () => /<application [^>]*>/.exec(manifest())![0];

const permissionsOf = (buildType: string) =>
  mergedPermissions(readFromEach(libraries, 'src/main/AndroidManifest.xml'), [
    manifest(),
    manifest(buildType),
  ]);

describe('permissions', () => {
  test('a release build has no INTERNET, and only those that reminders, their daily run, the lock and haptics use', () => {
    expect(permissionsOf('release')).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('a debug build keeps INTERNET, to reach Metro', () => {
    expect(permissionsOf('debug')).toContain('android.permission.INTERNET');
  });

  test.each(Object.keys(MAVEN_PERMISSIONS))(
    '%s is still the version whose permissions are listed',
    (library) => {
      expect(readFromEach(libraries, 'build.gradle').some((script) => script.includes(library))).toBe(true);
    },
  );
});

test('Gradle has the metaspace that a release build needs', () => {
  expect(project.read('gradle.properties').match(/^org\.gradle\.jvmargs=.*/gm)).toEqual([
    expect.stringContaining('-XX:MaxMetaspaceSize=2048m'),
  ]);
});

test('notifications have their own small icon at every density', () => {
  expect(manifest()).toContain(
    '"expo.modules.notifications.default_notification_icon" android:resource="@drawable/notification_icon"',
  );
  for (const density of ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])
    expect(project.has(`${RESOURCES}/drawable-${density}/notification_icon.png`), density).toBe(true);
});

test('nothing goes to a cloud backup, before or after Android 12', () => {
  expect(application()).toContain('android:allowBackup="false"');
  expect(application()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  const [cloud] = /<cloud-backup>.*<\/cloud-backup>/s.exec(
    project.read(`${RESOURCES}/xml/data_extraction_rules.xml`),
  )!;
  for (const domain of ['root', 'file', 'database', 'sharedpref', 'external'])
    expect(cloud).toContain(`<exclude domain="${domain}" path="." />`);
});

describe('languages', () => {
  test('the ten are offered in system settings', () => {
    expect(application()).toContain('android:localeConfig="@xml/locales_config"');
    const declared = project
      .read(`${RESOURCES}/xml/locales_config.xml`)
      .match(/(?<=<locale android:name=")[^"]+/g);
    expect(declared).toHaveLength(10);
    expect(new Set(declared)).toEqual(new Set(LANGUAGE_TAGS));
  });

  // Android rejects `values-pt-BR` and `values-zh-Hans`: a BCP 47 tag is written `b+pt+BR`.
  test.each(LANGUAGE_TAGS)('%s names the app, in a folder that the build keeps', (language) => {
    const qualifier = `b+${language.replace('-', '+')}`;
    expect(project.read(`${RESOURCES}/values-${qualifier}/strings.xml`)).toContain(
      `<string name="app_name">"${appNameIn(language)}"</string>`,
    );
    expect(/resourceConfigurations.*/.exec(project.read('app/build.gradle'))![0]).toContain(`"${qualifier}"`);
  });

  test('right to left is allowed and not forced, and a new language does not restart the screen', () => {
    expect(application()).toContain('android:supportsRtl="true"');
    const strings = project.read(`${RESOURCES}/values/strings.xml`);
    expect(strings).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>true</);
    expect(strings).not.toContain('forcesRTL');
    expect(manifest()).toMatch(/android:configChanges="[^"]*locale\|layoutDirection/);
  });
});

import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { appNameIn } from './support/appName';
import { generateProject } from './support/prebuild';

const APP = 'BillReminder';

const project = generateProject('ios');
const info = () => project.read(`${APP}/Info.plist`);
const listOf = (key: string) =>
  new RegExp(`<key>${key}</key>.*?</array>`, 's').exec(info())![0].match(/(?<=<string>)[^<]+/g);

test('the app has no entitlement, so none for push', () => {
  expect(project.read(`${APP}/${APP}.entitlements`)).not.toContain('<key>');
});

test('the app has adopted scenes, without which it dies at launch when built with Xcode 27', () => {
  const [, sceneDelegate] =
    /<key>UIApplicationSceneManifest<\/key>.*?<key>UISceneDelegateClassName<\/key>\s*<string>(\w+)</s.exec(
      info(),
    )!;
  expect(readFileSync('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift', 'utf8')).toContain(
    `@objc(${sceneDelegate})`,
  );
  // The scene's delegate asks this one for the factory, and makes the window itself.
  const appDelegate = project.read(`${APP}/AppDelegate.swift`);
  expect(appDelegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toMatch(/startReactNative|UIWindow\(/);
});

test('the app asks to refresh in the background, for Face ID and no other protected resource, and for no file sharing', () => {
  expect(listOf('UIBackgroundModes')).toEqual(['fetch']);
  expect(info()).not.toMatch(/BGTaskSchedulerPermittedIdentifiers|UIFileSharingEnabled/);
  expect(info().match(/\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
});

test('a background fetch is answered when no scene has started React Native', () => {
  const library = (path: string) => readFileSync(`node_modules/expo/ios/AppDelegates/${path}.swift`, 'utf8');
  expect(library('ExpoAppDelegate')).toMatch(
    /open func application\(\s*_ application: UIApplication,\s*performFetch/,
  );
  expect(library('ExpoAppSceneDelegate')).toMatch(/provider\.window = window.*startReactNative/s);
  expect(project.read(`${APP}/AppDelegate.swift`)).toMatch(
    /class AppDelegate[^}]*var window: UIWindow\?[^}]*performFetchWithCompletionHandler[^}]*window == nil \{\s*completionHandler\(\.noData\)\s*\} else \{\s*super\.application/,
  );
});

test("expo-sqlite's folder is kept out of iCloud before the app's code starts", () => {
  const library = readFileSync('node_modules/expo-sqlite/ios/SQLiteModule.swift', 'utf8');
  const [, folder] =
    /"defaultDatabaseDirectory".*?#else\s+return [^\n]*documentDirectory\?\.appendingPathComponent\("(\w+)"\)/s.exec(
      library,
    )!;
  const [launch] = /didFinishLaunchingWithOptions.*?return super\.application/s.exec(
    project.read(`${APP}/AppDelegate.swift`),
  )!;
  const steps = [
    'for: .documentDirectory',
    `appendingPathComponent("${folder}"`,
    'isExcludedFromBackup = true',
    'createDirectory(at: databaseFolder',
    'databaseFolder.setResourceValues',
  ];
  const places = steps.map((step) => launch.indexOf(step));
  expect(places).not.toContain(-1);
  expect(places).toEqual([...places].sort((a, b) => a - b));
});

describe('languages', () => {
  test('the ten are offered in system settings', () => {
    const declared = listOf('CFBundleLocalizations');
    expect(declared).toHaveLength(10);
    expect(new Set(declared)).toEqual(new Set(LANGUAGE_TAGS));
  });

  test.each(LANGUAGE_TAGS)('%s names the app, in a file that the project includes', (language) => {
    const file = `${language}.lproj/InfoPlist.strings`;
    expect(project.read(`${APP}/Supporting/${file}`)).toMatch(
      new RegExp(`CFBundleDisplayName"? = "${appNameIn(language)}";`),
    );
    expect(project.read(`${APP}/Supporting/${file}`)).toMatch(/NSFaceIDUsageDescription"? = ".+";/);
    expect(project.read(`${APP}.xcodeproj/project.pbxproj`)).toContain(file);
  });

  test('right to left is allowed and not forced', () => {
    expect(info()).toMatch(/<key>ExpoLocalization_supportsRTL<\/key>\s*<true\/>/);
    expect(info()).not.toContain('forcesRTL');
  });
});

import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * What Maven libraries add, by version. Their manifests are not under node_modules, so these come from
 * their published sources and from apps that list their merged permissions. Check them when a version changes.
 */
export const MAVEN_PERMISSIONS = {
  'com.google.firebase:firebase-messaging:25.0.1': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'com.android.installreferrer:installreferrer:2.2': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'me.leolin:ShortcutBadger:1.1.22': [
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
  ],
};

function autolinking(command: string) {
  const args = ['node_modules/expo/bin/autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}

/** The Gradle projects that Expo's and React Native's autolinking add to the app. */
export function linkedLibraries(): string[] {
  const modules: { projects: { sourceDir: string }[] }[] = autolinking('resolve').modules;
  const others: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    autolinking('react-native-config').dependencies,
  );
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...others.map(({ platforms }) => platforms.android),
  ];
  return [...projects.map(({ sourceDir }) => sourceDir), 'node_modules/react-native/ReactAndroid'];
}

export const readFromEach = (folders: string[], path: string) =>
  folders
    .map((folder) => join(folder, path))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'));

/** Merges as Gradle does. Manifests come lowest priority first, and each may remove what those before it ask for. */
export function mergedPermissions(libraryManifests: string[], appManifests: string[]) {
  const held = new Set(Object.values(MAVEN_PERMISSIONS).flat());
  for (const manifest of [...libraryManifests, ...appManifests]) {
    for (const [element] of manifest.matchAll(/<uses-permission[^>]*>/g)) {
      const name = /android:name="([^"]+)"/.exec(element)![1];
      if (element.includes('tools:node="remove"')) held.delete(name);
      else held.add(name);
    }
  }
  return [...held].sort();
}

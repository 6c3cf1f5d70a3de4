import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { linkedAndroidLibraries } from './autolinking.ts';
import { check } from './report.ts';

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
];

const IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

/** Some libraries keep a second manifest for newer versions of Gradle. */
function permissionTagsOf(gradleProject: string): string[] {
  const folder = join(gradleProject, 'src/main');
  return readdirSync(folder)
    .filter((name) => name.startsWith('AndroidManifest'))
    .flatMap(
      (name) => readFileSync(join(folder, name), 'utf8').match(/<uses-permission[^>]*>/g) ?? [],
    );
}

function nameIn(tag: string): string | undefined {
  return /android:name="([^"]+)"/.exec(tag)?.[1];
}

/** What Gradle's merge leaves: all that the app or a library asks for, less what the app removes. */
function mergedAndroidPermissions(app: string): Set<string | undefined> {
  const ours = permissionTagsOf(join(app, 'android/app'));
  const theirs = linkedAndroidLibraries().flatMap(({ sourceDir }) => permissionTagsOf(sourceDir));
  const removed = ours.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  return new Set([...ours, ...theirs].map(nameIn).filter((name) => !removed.includes(name)));
}

export function checkPermissions(app: string): void {
  const plist = readFileSync(join(app, 'ios/Wellmet/Info.plist'), 'utf8');
  const usages = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)];

  check('android: the app and its libraries ask only for the permissions that we use', () => {
    assert.deepEqual(mergedAndroidPermissions(app), new Set(ANDROID_PERMISSIONS));
  });

  check('ios: only the camera and the photo library have a usage text', () => {
    assert.deepEqual(usages.map(([, key]) => key).sort(), IOS_USAGE_KEYS);
  });

  check("ios: each usage text is ours, and not a library's default", () => {
    for (const [, , text = ''] of usages) assert.match(text, /^Wellmet uses /);
  });
}

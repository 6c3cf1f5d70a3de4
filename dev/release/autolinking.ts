import { runExpo } from './expo.ts';

interface AndroidLibrary {
  sourceDir: string;
  /** How the app's package list makes it. Expo's own modules have none. */
  packageInstance?: string;
}

function ask(command: string): string {
  return runExpo([command, '--platform', 'android', '--json'], { tool: 'autolinking' });
}

/** Every library that Gradle would build into the app. */
export function linkedAndroidLibraries(): AndroidLibrary[] {
  const expoModules: { projects: AndroidLibrary[] }[] = JSON.parse(ask('resolve')).modules;
  const others = Object.values<{ platforms: { android: AndroidLibrary } }>(
    JSON.parse(ask('react-native-config')).dependencies,
  );
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...others.map(({ platforms }) => platforms.android),
  ];
}

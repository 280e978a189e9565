import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { ModPlatform } from 'expo/config-plugins';
import { requireExactValues, requireValues } from './compareValues';
import { runExpoCommand } from './expoCommands';

type ExpoResolution = { modules: { packageName: string; projects?: { sourceDir: string }[] }[] };
type ReactNativeResolution = {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
};
type LinkedPackages = { packageNames: string[]; gradleProjectDirectories: string[] };

/** On iOS, local modules do their jobs. */
const ANDROID_ONLY_PACKAGES = ['expo-media-library', 'react-native-track-player'];

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(runExpoCommand('autolinking', [command, '--platform', platform, '--json']));
}

/** Lists the Expo modules and React Native libraries, with the commands that a native build runs. */
export function resolveLinkedPackages(platform: ModPlatform): LinkedPackages {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const { modules } = runAutolinking('resolve', expoPlatform) as ExpoResolution;
  const { dependencies } = runAutolinking('react-native-config', platform) as ReactNativeResolution;
  const gradleProjects = [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return {
    packageNames: [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)],
    gradleProjectDirectories: gradleProjects.map(({ sourceDir }) => sourceDir),
  };
}

/** Returns the names of the local modules that have native source for `platform`. */
export function listLocalModules(platform: ModPlatform): string[] {
  return readdirSync('modules').filter((name) => existsSync(path.join('modules', name, platform)));
}

export function checkAutolinking(
  platform: ModPlatform,
  packageNames: string[],
  localModuleNames: string[],
): string[] {
  const label = `autolinked package on ${platform}`;
  return [
    ...requireValues(label, packageNames, localModuleNames),
    ...requireExactValues(
      label,
      packageNames.filter((name) => ANDROID_ONLY_PACKAGES.includes(name)),
      platform === 'android' ? ANDROID_ONLY_PACKAGES : [],
    ),
  ];
}

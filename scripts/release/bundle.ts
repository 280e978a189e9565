import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { ModPlatform } from 'expo/config-plugins';
import { requireValues } from './compareValues';

type ExportMetadata = { fileMetadata: Record<ModPlatform, { bundle: string }> };

/** `sourcePaths` start at the repository root, with a leading slash. */
type Bundle = { sizeBytes: number; sourcePaths: string[] };

const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|e2e|bench|scripts)\//,
  /\/__(tests|mocks)__\//,
  /\.(test|spec)\.[jt]sx?$/,
  /\/node_modules\/(react-native-web|react-dom)\//,
];

export function readBundle(exportDirectory: string, platform: ModPlatform): Bundle {
  const metadataJson = readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadataJson) as ExportMetadata;
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return { sizeBytes: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
}

export function checkBundleSources(platform: ModPlatform, sourcePaths: string[]): string[] {
  const label = `source in the ${platform} bundle`;
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(sourcePath)),
  );
  return [
    // Also fails if the path format changes, which would make the patterns match nothing.
    ...requireValues(label, sourcePaths, ['/index.ts']),
    ...forbiddenPaths.map((sourcePath) => `Unexpected ${label}: ${sourcePath}`),
  ];
}

import { requireContentResolverModule } from '@modules/content-resolver';
import { Paths } from 'expo-file-system';
import type { SourceFile } from './FileStorage';

type ProviderDetails = { name: string | null; sizeBytes?: number | null; mimeType?: string | null };

/** Starts with a letter, so that "Mix 2024.10" has no extension. */
export const FILE_EXTENSION_PATTERN = /\.[a-z][a-z0-9]{2,3}$/i;

const EXTENSIONS = [
  { extension: '.mp3', mimeTypePattern: /^audio\/(x-)?(mpeg|mp3)$/ },
  { extension: '.m4a', mimeTypePattern: /^audio\/(x-)?(mp4|m4a|mp4a-latm)$/ },
  { extension: '.aac', mimeTypePattern: /^audio\/(x-)?aac(-adts)?$/ },
  { extension: '.wav', mimeTypePattern: /^audio\/(x-|vnd\.)?wave?$/ },
];

function getBaseName(uri: string): string {
  try {
    return Paths.basename(uri);
  } catch {
    // Decoding fails when the sending app left a literal % in `uri`.
    return uri.slice(uri.lastIndexOf('/') + 1);
  }
}

/** Providers can omit the name or its extension, and report an unknown size as 0 or -1. */
export function createSourceFile(uri: string, details: ProviderDetails): SourceFile {
  const name = details.name ?? getBaseName(uri);
  const sizeBytes = details.sizeBytes ?? 0;
  const match = EXTENSIONS.find(({ mimeTypePattern }) => details.mimeType?.match(mimeTypePattern));
  return {
    uri,
    name: match === undefined || FILE_EXTENSION_PATTERN.test(name) ? name : name + match.extension,
    sizeBytes: sizeBytes > 0 ? sizeBytes : null,
  };
}

/** Android only. Resolves for an unreadable `contentUri` too, so that its import reports the failure. */
export async function queryContentSource(contentUri: string): Promise<SourceFile> {
  const details = await requireContentResolverModule()
    .queryDetails(contentUri)
    .catch(() => ({ name: null }));
  return createSourceFile(contentUri, details);
}

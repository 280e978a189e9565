import { createFailure, createSuccess, type Result } from '@/domain/result';
import { countCharacters, createNameKey, normalizeName } from './normalizeText';

export type NameError = 'nameEmpty' | 'nameTooLong' | 'nameDuplicate';

/** Returns the normalised name if it is valid. */
export function validateName(
  name: string,
  maxLength: number,
  existingNames: readonly string[],
): Result<string, NameError> {
  const normalizedName = normalizeName(name);
  if (normalizedName === '') return createFailure('nameEmpty');
  if (countCharacters(normalizedName) > maxLength) return createFailure('nameTooLong');
  if (existingNames.map(createNameKey).includes(createNameKey(normalizedName))) {
    return createFailure('nameDuplicate');
  }
  return createSuccess(normalizedName);
}

/** Returns `name` with the first unused suffix of " (2)", " (3)"…, truncated to `maxLength`. */
export function createUniqueName(
  name: string,
  maxLength: number,
  existingNames: readonly string[],
): string {
  const existingKeys = new Set(existingNames.map(createNameKey));
  const baseCharacters = [...name.replace(/ \(\d{1,2}\)$/, '')];
  for (let copyNumber = 2; ; copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const baseName = baseCharacters.slice(0, maxLength - suffix.length).join('');
    const candidate = baseName.trimEnd() + suffix;
    if (!existingKeys.has(createNameKey(candidate))) return candidate;
  }
}

/** Letters that Unicode does not decompose, and the apostrophe that phone keyboards substitute. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};

/** Upper-casing first also equates "ß" with "ss". */
function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase();
}

/** Returns `name` as it is stored: composed, trimmed, and with single spaces. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

/** Returns the same key for names that differ only in case, spacing or Unicode form. */
export function createNameKey(name: string): string {
  return foldCase(normalizeName(name).normalize('NFKD'));
}

/** Returns a key for substring search that also ignores accents. */
export function createSearchKey(text: string): string {
  return createNameKey(text).replace(
    /[\u0300-\u036fłøđæœς’]/g,
    (character) => SEARCH_REPLACEMENTS[character] ?? '',
  );
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

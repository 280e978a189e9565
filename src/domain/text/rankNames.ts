type Collation = {
  locale: string;
  compare: (first: string, second: string) => number;
  sortedNames: string[];
  rankByName: Map<string, number>;
};

/** On Hermes each collator comparison is a call into the platform, so the order is cached. */
let cachedCollation: Collation | undefined;

function getCollation(locale: string): Collation {
  if (cachedCollation?.locale !== locale) {
    const collator = new Intl.Collator(locale, { numeric: true });
    cachedCollation = {
      locale,
      compare: (first, second) => collator.compare(first, second),
      sortedNames: [],
      rankByName: new Map(),
    };
  }
  return cachedCollation;
}

function findInsertionIndex({ sortedNames, compare }: Collation, name: string): number {
  let lowIndex = 0;
  let highIndex = sortedNames.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (compare(sortedNames[middleIndex]!, name) <= 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function mergeNames(collation: Collation, newNames: string[]): string[] {
  const segments: string[][] = [];
  let segmentStart = 0;
  for (const name of newNames.sort(collation.compare)) {
    const insertionIndex = findInsertionIndex(collation, name);
    segments.push(collation.sortedNames.slice(segmentStart, insertionIndex), [name]);
    segmentStart = insertionIndex;
  }
  segments.push(collation.sortedNames.slice(segmentStart));
  return segments.flat();
}

/** Returns a rank for each of `names` in the order of `locale`, with numbers in numeric order. */
export function rankNames(names: readonly string[], locale: string): ReadonlyMap<string, number> {
  const collation = getCollation(locale);
  const newNames = [...new Set(names.filter((name) => !collation.rankByName.has(name)))];
  if (newNames.length > 0) {
    collation.sortedNames = mergeNames(collation, newNames);
    collation.rankByName = new Map(collation.sortedNames.map((name, rank) => [name, rank]));
  }
  return collation.rankByName;
}

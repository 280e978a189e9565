/** Returns an error message for each of `expectedValues` that is not in `actualValues`. */
export function requireValues(
  label: string,
  actualValues: readonly string[],
  expectedValues: readonly string[],
): string[] {
  return expectedValues
    .filter((value) => !actualValues.includes(value))
    .map((value) => `Missing ${label}: ${value}`);
}

/** Like `requireValues`, and also returns an error message for each unexpected value. */
export function requireExactValues(
  label: string,
  actualValues: readonly string[],
  expectedValues: readonly string[],
): string[] {
  const unexpectedValues = [...new Set(actualValues)].filter(
    (value) => !expectedValues.includes(value),
  );
  return [
    ...requireValues(label, actualValues, expectedValues),
    ...unexpectedValues.map((value) => `Unexpected ${label}: ${value}`),
  ];
}

/** Returns the mean from `startIndex` up to `endIndex`, counting a value outside the array as 0. */
export function calculateMean(
  values: ArrayLike<number>,
  startIndex = 0,
  endIndex = values.length,
): number {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) sum += values[index] ?? 0;
  return endIndex > startIndex ? sum / (endIndex - startIndex) : 0;
}

/** Returns the value below which `fraction` of the non-empty `values` lie. */
export function calculateQuantile(values: number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))]!;
}

/** Returns the middle of the non-empty `values`, or the upper of the two middle values. */
export function calculateMedian(values: number[]): number {
  return calculateQuantile(values, 0.5);
}

/** Returns the first index of the largest value. */
export function findMaximumIndex(values: ArrayLike<number>): number {
  let maximumIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index]! > values[maximumIndex]!) maximumIndex = index;
  }
  return maximumIndex;
}

/** Interpolates linearly at the fractional `index`, which must be inside the array. */
export function interpolateValue(values: ArrayLike<number>, index: number): number {
  const lowerValue = values[Math.floor(index)]!;
  return lowerValue + (index % 1) * (values[Math.ceil(index)]! - lowerValue);
}

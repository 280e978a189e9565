/** Parses a typed number with a decimal point or comma, or full-width digits. Null if it is none. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

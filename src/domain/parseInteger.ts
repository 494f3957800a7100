/** Parses a non-negative integer in ASCII or full-width digits. Returns null for any other text. */
export function parseInteger(text: string): number | null {
  const digits = text.trim();
  // The pattern is tested before normalisation, which would also turn "²" and "①" into digits.
  if (!/^[0-9０-９]+$/.test(digits)) {
    return null;
  }
  const value = Number(digits.normalize('NFKC'));
  return Number.isSafeInteger(value) ? value : null;
}

function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Compares folder names or tags, ignoring case, spacing and full-width forms. Accents are significant. */
export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** Japanese has one form for every count. */
export function createPluralForms(text: string): {one: string; other: string} {
  return {one: text, other: text};
}

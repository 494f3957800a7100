const NARROW_CHARACTERS = /[ ijlIft.,:;!'|()]/;
const WIDE_CHARACTERS = /[mwMW@%]/;
const UPPERCASE_CHARACTERS = /[A-Z]/;
/** CJK, emoji and other full-width characters start around here. */
const FIRST_FULL_WIDTH_CODE_POINT = 0x2190;

/** A flag, or a character with the marks, joined emoji and Japanese closing punctuation that follow it. */
const UNBREAKABLE_SEQUENCE =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\u200d.|[\u0300-\u036f]|\ufe0f|[\u{1f3fb}-\u{1f3ff}]|[、。」）！？ー])*/gu;

/** Returns the approximate advance of a character in bold Nunito, in ems. */
function estimateAdvance(character: string): number {
  if ((character.codePointAt(0) ?? 0) >= FIRST_FULL_WIDTH_CODE_POINT) {
    return character.length > 1 ? 1.25 : 1;
  }
  if (NARROW_CHARACTERS.test(character)) {
    return 0.32;
  }
  if (WIDE_CHARACTERS.test(character)) {
    return character === 'W' ? 1.13 : 0.9;
  }
  return UPPERCASE_CHARACTERS.test(character) ? 0.72 : 0.59;
}

/** SVG text cannot be measured before it is drawn, so its width is estimated. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    Array.from(text).reduce(
      (width, character) => width + estimateAdvance(character),
      0,
    ) * fontSize
  );
}

/** Breaks `text` at line breaks and spaces, and inside any word that is wider than `maxWidth`. */
export function wrapText(
  text: string,
  fontSize: number,
  maxWidth: number,
): string[] {
  const fitsLine = (line: string): boolean =>
    estimateTextWidth(line.trimEnd(), fontSize) <= maxWidth;
  return text.split(/\r?\n/).flatMap(paragraph => {
    const tokens = (paragraph.match(/\S+\s*/g) ?? [])
      .flatMap(word =>
        fitsLine(word) ? [word] : (word.match(UNBREAKABLE_SEQUENCE) ?? []),
      )
      .flatMap(sequence =>
        fitsLine(sequence) ? [sequence] : Array.from(sequence),
      );
    const lines = [''];
    for (const token of tokens) {
      const line = lines[lines.length - 1];
      if (line === '' || fitsLine(line + token)) {
        lines[lines.length - 1] += token;
      } else {
        lines.push(token);
      }
    }
    return lines.map(line => line.trimEnd());
  });
}

import type {Size} from 'src/domain/court/layout';
import {wrapText} from 'src/domain/drawing/textMetrics';

const LINE_HEIGHT_EM = 1.2;
const MIN_FONT_SIZE = 8;

export interface TextBlock {
  readonly lines: readonly string[];
  readonly fontSize: number;
  readonly lineHeight: number;
}

export function getTextHeight({lines, lineHeight}: TextBlock): number {
  return lines.length * lineHeight;
}

/** Wraps `text` as one paragraph, at the largest size up to `maxFontSize` at which it fits `box`. */
export function fitText(
  text: string,
  box: Size,
  maxFontSize: number,
): TextBlock {
  const block = {
    lines: wrapText(text.replace(/\s+/g, ' '), maxFontSize, box.width),
    fontSize: maxFontSize,
    lineHeight: maxFontSize * LINE_HEIGHT_EM,
  };
  return getTextHeight(block) <= box.height || maxFontSize <= MIN_FONT_SIZE
    ? block
    : fitText(text, box, maxFontSize - 1);
}

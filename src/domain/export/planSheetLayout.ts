import type {CourtLayout, Size} from 'src/domain/court/layout';
import {wrapText} from 'src/domain/drawing/textMetrics';
import type {Flow} from 'src/domain/flow/types';
import type {EntryTime} from 'src/domain/note/timing';
import {getTextHeight, type TextBlock} from './fitText';
import {HEADER_HEIGHT, computeDiagramLayout} from './frameLayout';

/** A4 at five units to the millimetre. */
export const PAGE_SIZE: Size = {width: 1050, height: 1485};
export const PAGE_MARGIN = 28;
export const PAGE_FOOTER_HEIGHT = 60;
export const CARD_WIDTH = PAGE_SIZE.width - 2 * PAGE_MARGIN;
export const CARD_PADDING = 20;
const CARD_GAP = 16;
export const TITLE_HEIGHT = 50;
export const TIME_HEIGHT = 26;
const HEADING_HEIGHT = TITLE_HEIGHT + TIME_HEIGHT;
const HEADING_GAP = 10;
const DIAGRAM_WIDTH = 320;
const FULL_COURT_DIAGRAM_WIDTH = 440;
const BODY_FONT = {fontSize: 20, lineHeight: 29};
const CONTENT_TOP = HEADER_HEIGHT + PAGE_MARGIN;
const CONTENT_BOTTOM = PAGE_SIZE.height - PAGE_FOOTER_HEIGHT;
/** The number of body lines in a card that fills a page. */
const MAX_LINE_COUNT = Math.floor(
  (CONTENT_BOTTOM -
    CONTENT_TOP -
    2 * CARD_PADDING -
    HEADING_HEIGHT -
    HEADING_GAP) /
    BODY_FONT.lineHeight,
);

export interface PlanEntry extends EntryTime {
  readonly index: number;
  readonly displayTitle: string;
  readonly description: string;
  readonly flow: Flow | null;
}

export interface CardHeading {
  readonly entry: PlanEntry;
  /** True if the entry's description began on an earlier page. */
  readonly isContinuation: boolean;
}

interface CardContent {
  /** Null for the note's own description. */
  readonly heading: CardHeading | null;
  /** Drawn at the right of the card. */
  readonly diagram: {readonly flow: Flow; readonly court: CourtLayout} | null;
  /** The width of the heading and the body. */
  readonly textWidth: number;
  readonly body: TextBlock;
}

export interface PlanCard extends CardContent {
  readonly y: number;
  readonly height: number;
}

export type PlanPage = readonly PlanCard[];

/** Wraps `description` into blocks that each fit a page. Consecutive blank lines count as one. */
function splitDescription(description: string, width: number): TextBlock[] {
  const text = description.trim().replace(/\n\s*\n/g, '\n\n');
  const lines = text === '' ? [] : wrapText(text, BODY_FONT.fontSize, width);
  return Array.from(
    {length: Math.ceil(lines.length / MAX_LINE_COUNT)},
    (_, index) => ({
      ...BODY_FONT,
      lines: lines.slice(index * MAX_LINE_COUNT, (index + 1) * MAX_LINE_COUNT),
    }),
  );
}

function getTextWidth(diagram: CardContent['diagram']): number {
  return (
    CARD_WIDTH -
    2 * CARD_PADDING -
    (diagram ? diagram.court.width + CARD_PADDING : 0)
  );
}

function buildDescriptionCards(description: string): CardContent[] {
  const textWidth = getTextWidth(null);
  return splitDescription(description, textWidth).map(body => ({
    heading: null,
    diagram: null,
    textWidth,
    body,
  }));
}

function buildDiagram(flow: Flow): CardContent['diagram'] {
  const width =
    flow.viewRange === 'full' ? FULL_COURT_DIAGRAM_WIDTH : DIAGRAM_WIDTH;
  return {flow, court: computeDiagramLayout(flow.viewRange, width)};
}

function buildEntryCards(entry: PlanEntry): CardContent[] {
  const diagram = entry.flow && buildDiagram(entry.flow);
  const textWidth = getTextWidth(diagram);
  const [firstBody = {...BODY_FONT, lines: []}, ...laterBodies] =
    splitDescription(entry.description, textWidth);
  return [
    {
      heading: {entry, isContinuation: false},
      diagram,
      textWidth,
      body: firstBody,
    },
    ...laterBodies.map(body => ({
      heading: {entry, isContinuation: true},
      diagram: null,
      textWidth,
      body,
    })),
  ];
}

/** Returns the top of the body, measured from inside the card's padding. */
export function getBodyTop({heading}: CardContent): number {
  return heading ? HEADING_HEIGHT + HEADING_GAP : 0;
}

function getCardHeight(card: CardContent): number {
  const textHeight =
    card.body.lines.length > 0
      ? getBodyTop(card) + getTextHeight(card.body)
      : HEADING_HEIGHT;
  return (
    2 * CARD_PADDING + Math.max(textHeight, card.diagram?.court.height ?? 0)
  );
}

/** Fills pages with a note's `description`, then its `entries`. */
export function paginatePlan(
  description: string,
  entries: readonly PlanEntry[],
): PlanPage[] {
  const pages: PlanCard[][] = [[]];
  let y = CONTENT_TOP;
  for (const card of [
    ...buildDescriptionCards(description),
    ...entries.flatMap(buildEntryCards),
  ]) {
    const height = getCardHeight(card);
    if (y + height > CONTENT_BOTTOM) {
      pages.push([]);
      y = CONTENT_TOP;
    }
    pages[pages.length - 1].push({...card, y, height});
    y += height + CARD_GAP;
  }
  return pages;
}

import type {Locator, Page} from '@playwright/test';
import type {ViewRange} from 'src/domain/court/court';
import {
  computeCourtLayout,
  toCourtPosition,
  toViewPoint,
  type CourtLayout,
} from 'src/domain/court/layout';
import type {Flow} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import type {Coordinates} from 'src/domain/presets/formations';
import {
  getButton,
  getVisibleText,
  openApp,
  tapButton,
  type AppSetup,
} from './app';
import {dragFingers, getBox, getCenter} from './touch';

/** Opens a flow that Home lists. */
export async function openFlow(page: Page, title: string): Promise<void> {
  await getVisibleText(page, title).tap();
  await page.getByRole('tab', {name: 'Actions'}).waitFor();
  await page.getByTestId('court').locator('svg').first().waitFor();
}

/** Starts the app with `flow` stored, and opens it on the Board. */
export async function openBoard(
  page: Page,
  flow: Flow,
  setup: AppSetup = {},
): Promise<void> {
  await openApp(page, {...setup, flows: [flow]});
  await openFlow(page, flow.title);
}

export function tapTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name, exact: true}).tap();
}

export function getPieceView(page: Page, pieceId: string): Locator {
  return page.getByTestId(`piece-${pieceId}`).filter({visible: true}).first();
}

export function getActionCards(page: Page): Locator {
  return page.getByTestId('action-list').getByRole('button');
}

/** Returns the layout of the unzoomed court, with its origin in page coordinates. */
async function getPageLayout(
  page: Page,
  viewRange: ViewRange,
): Promise<CourtLayout> {
  const box = await getBox(page.getByTestId('court'));
  const viewport = page.viewportSize() ?? box;
  const layout = computeCourtLayout({
    width: box.width,
    height: box.height,
    viewRange,
    isRotated: viewport.width > viewport.height,
  });
  return {
    ...layout,
    origin: {x: layout.origin.x + box.x, y: layout.origin.y + box.y},
  };
}

export async function toPagePoint(
  page: Page,
  [x, y]: Coordinates,
  viewRange: ViewRange = 'half',
): Promise<Point> {
  return toViewPoint(await getPageLayout(page, viewRange), {x, y});
}

/** Returns where the piece is drawn, in metres rounded to one decimal. */
export async function getPiecePosition(
  page: Page,
  pieceId: string,
  viewRange: ViewRange = 'half',
): Promise<Coordinates> {
  const {x, y} = toCourtPosition(
    await getPageLayout(page, viewRange),
    await getCenter(getPieceView(page, pieceId)),
  );
  return [Math.round(x * 10) / 10 + 0, Math.round(y * 10) / 10 + 0];
}

export async function tapPiece(page: Page, pieceId: string): Promise<void> {
  const {x, y} = await getCenter(getPieceView(page, pieceId));
  await page.touchscreen.tap(x, y);
}

/** Taps a position of the half view. */
export async function tapCourt(
  page: Page,
  coordinates: Coordinates,
): Promise<void> {
  const {x, y} = await toPagePoint(page, coordinates);
  await page.touchscreen.tap(x, y);
}

/** Drags one finger through positions of the half view. */
export async function tracePath(
  page: Page,
  ...waypoints: Coordinates[]
): Promise<void> {
  await dragFingers(
    page,
    await Promise.all(waypoints.map(waypoint => toPagePoint(page, waypoint))),
  );
}

export async function playToEnd(page: Page): Promise<void> {
  await tapButton(page, 'Play');
  await getButton(page, 'Pause').waitFor();
  await getButton(page, 'Play').waitFor();
}

export interface FrameSample {
  readonly timestampMs: number;
  /** In metres, by piece id. */
  readonly positions: Record<string, Point>;
}

/** Plays the flow in the half view and returns where every piece was drawn in each frame of the playback. */
export async function recordPlayback(page: Page): Promise<FrameSample[]> {
  const layout = await getPageLayout(page, 'half');
  const framesHandle = await page.evaluateHandle(() => {
    const frames: {timestampMs: number; centers: [string, Point][]}[] = [];
    const court = document.querySelector('[data-testid="court"]') as Element;
    new MutationObserver(() => {
      if (!document.querySelector('[aria-label="Pause"]')) {
        return;
      }
      const centers = Array.from(
        court.querySelectorAll<HTMLElement>('[data-testid^="piece-"]'),
        (view): [string, Point] => {
          const {x, y, width, height} = view.getBoundingClientRect();
          return [
            String(view.dataset.testid).replace('piece-', ''),
            {x: x + width / 2, y: y + height / 2},
          ];
        },
      );
      frames.push({
        timestampMs: Number(document.timeline.currentTime),
        centers,
      });
    }).observe(court, {
      attributes: true,
      attributeFilter: ['style'],
      subtree: true,
    });
    return frames;
  });
  await playToEnd(page);
  return (await framesHandle.jsonValue()).map(({timestampMs, centers}) => ({
    timestampMs,
    positions: Object.fromEntries(
      centers.map(([id, center]) => [id, toCourtPosition(layout, center)]),
    ),
  }));
}

import type {Locator, Page} from '@playwright/test';
import type {Size} from 'src/domain/court/layout';
import {
  getPathLength,
  getPointAtLength,
  type Path,
} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';

const STEP_LENGTH_PX = 12;
/** Chromium treats a release in motion as a fling, and spends the next tap on stopping it. */
const REST_BEFORE_RELEASE_MS = 100;

export async function getBox(locator: Locator): Promise<Point & Size> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const {x, y, width, height} = await getBox(locator);
  return {x: x + width / 2, y: y + height / 2};
}

/** Moves one finger along each path at the same time. Points are in page coordinates. */
export async function dragFingers(page: Page, ...paths: Path[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const stepCount = Math.ceil(
    Math.max(...paths.map(getPathLength)) / STEP_LENGTH_PX,
  );
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    const touchPoints = paths.map((path, id) => ({
      id,
      ...getPointAtLength(path, (getPathLength(path) * stepIndex) / stepCount),
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await page.waitForTimeout(REST_BEFORE_RELEASE_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** Drags a slider from its middle to `ratio` of its width. */
export async function dragSlider(
  page: Page,
  slider: Locator,
  ratio: number,
): Promise<void> {
  await slider.tap({trial: true});
  const {x, width} = await getBox(slider);
  const center = await getCenter(slider);
  await dragFingers(page, [
    center,
    {x: center.x + 20, y: center.y},
    {x: x + width * ratio, y: center.y},
  ]);
}

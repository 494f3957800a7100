export interface Point {
  readonly x: number;
  readonly y: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return {
    x: from.x + (to.x - from.x) * ratio,
    y: from.y + (to.y - from.y) * ratio,
  };
}

/** Returns the point `distance` along the ray from `from` through `to`, or `from` if they coincide. */
export function offsetToward(from: Point, to: Point, distance: number): Point {
  const length = getDistance(from, to);
  return length === 0 ? from : interpolatePoint(from, to, distance / length);
}

/** Returns the first item with the lowest cost that is at most `maxCost`. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
  maxCost: number = Infinity,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost && cost <= maxCost) {
      bestItem = item;
      bestCost = cost;
    }
  }
  return bestItem;
}

function isHorizontalScroller(target: EventTarget): target is HTMLElement {
  return (
    target instanceof HTMLElement &&
    getComputedStyle(target).overflowX === 'auto' &&
    target.scrollWidth > target.clientWidth
  );
}

/** A mouse cannot swipe, so its vertical wheel scrolls the horizontal list under the pointer. */
export function scrollRowOnWheel(event: WheelEvent): void {
  const row = event.composedPath().find(isHorizontalScroller);
  if (row) {
    row.scrollLeft += event.deltaY;
  }
}

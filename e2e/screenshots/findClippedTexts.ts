import type {Page} from '@playwright/test';

/** Returns the visible texts that are cut off by their own box or by the edge of the screen. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const isInHorizontalScroller = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        isInHorizontalScroller(element.parentElement));
    return Array.from(
      document.querySelectorAll<HTMLElement>(
        '[dir="auto"]:not(input, textarea)',
      ),
    )
      .filter(
        text => text.checkVisibility() && !text.closest('[aria-hidden="true"]'),
      )
      .filter(text => {
        const hasHiddenLines =
          text.scrollHeight >
          text.clientHeight + parseFloat(getComputedStyle(text).fontSize) / 2;
        const isOffScreen =
          text.getBoundingClientRect().right > innerWidth &&
          !isInHorizontalScroller(text);
        return (
          text.scrollWidth > text.clientWidth || hasHiddenLines || isOffScreen
        );
      })
      .map(text => text.innerText);
  });
}

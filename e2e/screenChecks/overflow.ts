import type { Page } from '@playwright/test';

/** Returns each text that crosses the screen's left or right edge, outside a map or a horizontal scroll view. */
export function findOverflowingText(page: Page): Promise<string[]> {
  // react-native-web sets `dir` on each outermost Text.
  return page
    .locator('div[dir="auto"]:not(.map *)')
    .filter({ visible: true })
    .evaluateAll((texts) => {
      const isInHorizontalScrollView = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScrollView(element.parentElement));
      return texts
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return left < -1 || right > window.innerWidth + 1;
        })
        .filter((text) => !isInHorizontalScrollView(text))
        .map((text) => text.textContent);
    });
}

/** Returns the height, in pixels, that the topmost vertical scroll view has out of view. */
export function measureVerticalOverflow(page: Page): Promise<number> {
  return page.locator('.phone div').evaluateAll((elements) => {
    const overflowHeights = elements
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return element.contains(
          document.elementFromPoint(x + width / 2, y + height / 2),
        );
      })
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

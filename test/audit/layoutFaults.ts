import type { Page } from '@playwright/test';

import { sizes } from '@/constants/layout';

/** A modal hides the rest of the page, and the preview's map is not the one that a phone shows. */
const IGNORED_SELECTOR = '.leaflet-container, body:has([aria-modal=true]) > #root';
/** A longer word may not fit on any line. */
const MAX_UNBROKEN_WORD_LENGTH = 11;
const MIN_SCROLL_AREA_HEIGHT = 140;

/** Finds text that leaves one of its containers, other than by scrolling or with an ellipsis. */
export function findOverflowingText(page: Page) {
  return page.locator('[dir=auto]:not(input, textarea):visible').evaluateAll(
    (elements, ignoredSelector) =>
      elements.flatMap((element) => {
        if (element.closest(ignoredSelector) || !/\w/.test(element.textContent)) return [];
        const box = element.getBoundingClientRect();
        let [checksX, checksY] = [true, true];
        for (let parent = element.parentElement; parent !== document.body; parent = parent.parentElement) {
          const style = getComputedStyle(parent);
          checksX &&= !/auto|scroll/.test(style.overflowX);
          checksY &&= !/auto|scroll/.test(style.overflowY);
          if (style.display === 'contents') continue;
          const bounds = parent.getBoundingClientRect();
          const overflow = Math.max(
            checksX ? Math.max(bounds.left - box.left, box.right - bounds.right) : 0,
            // Lines have leading, so a few pixels of vertical overflow hide nothing.
            checksY ? Math.max(bounds.top - box.top, box.bottom - bounds.bottom) - 4 : 0,
          );
          if (overflow > 1)
            return [`"${element.textContent.slice(0, 40)}" overflows by ${Math.round(overflow)}px`];
          if (style.position === 'fixed') break;
        }
        return [];
      }),
    IGNORED_SELECTOR,
  );
}

/** Finds short words and amounts that wrap in the middle because their column is too narrow. */
export function findBrokenWords(page: Page) {
  return page.evaluate(
    ({ ignoredSelector, maxLength }) => {
      const faults: string[] = [];
      const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      const range = document.createRange();
      for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        if (!node.parentElement.checkVisibility() || node.parentElement.closest(ignoredSelector)) continue;
        const brokenWord = [...node.textContent.matchAll(/[\w$.,@’]+/g)].find((match) => {
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          const lineTops = new Set([...range.getClientRects()].map((line) => line.top));
          return match[0].length <= maxLength && lineTops.size > 1;
        });
        if (brokenWord)
          faults.push(`"${brokenWord[0]}" breaks across lines in "${node.textContent.slice(0, 40)}"`);
      }
      return faults;
    },
    { ignoredSelector: IGNORED_SELECTOR, maxLength: MAX_UNBROKEN_WORD_LENGTH },
  );
}

/** A switch is left out, because the operating system sets its size. */
export function findSmallTargets(page: Page) {
  const controls = page.locator(
    ':is([role=button], [role=radio], [role=checkbox], [role=tab], [role=link], textarea, input:not([role=switch])):visible',
  );
  return controls.evaluateAll(
    (elements, { ignoredSelector, minSize }) =>
      elements.flatMap((element) => {
        const { offsetWidth: width, offsetHeight: height } = element as HTMLElement;
        if (element.closest(ignoredSelector) || Math.min(width, height) >= minSize) return [];
        return [`target "${element.ariaLabel ?? element.textContent.slice(0, 40)}" is ${width}x${height}`];
      }),
    { ignoredSelector: IGNORED_SELECTOR, minSize: sizes.touchTarget },
  );
}

/** Finds scrolling bodies that pinned headers and footers leave too little room for. */
export function findCrampedScrollAreas(page: Page) {
  return page.evaluate(
    ({ ignoredSelector, minHeight }) =>
      [...document.querySelectorAll('div')]
        .filter(
          (element) => element.scrollHeight > element.clientHeight + 1 && !element.closest(ignoredSelector),
        )
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter((element) => element.clientHeight < minHeight)
        .map((element) => `a scroll area is only ${element.clientHeight}px high`),
    { ignoredSelector: IGNORED_SELECTOR, minHeight: MIN_SCROLL_AREA_HEIGHT },
  );
}

import type { Page } from '@playwright/test';

const ANIMATION_ID = 'text-scale';

/** Restores the text's size, and sets the `fontScale` that the app's layouts read. */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(
    ({ fontScale, animationId }) => {
      document
        .getAnimations()
        .filter(({ id }) => id === animationId)
        .forEach((animation) => animation.cancel());
      document.documentElement.dataset.fontScale = String(fontScale);
      visualViewport.dispatchEvent(new Event('resize'));
    },
    { fontScale, animationId: ANIMATION_ID },
  );
}

/** Enlarges the rendered text as a phone would. react-native-web sets font sizes in px, and never scales them. */
export function enlargeText(page: Page, fontScale: number) {
  return page.locator('[dir=auto], [dir=auto] span, input, textarea').evaluateAll(
    (elements, { fontScale, animationId }) => {
      // react-native-web drops the props that limit scaling, so they are read from the React tree.
      function getScale(element: Element) {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
        for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
          const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
          if (allowFontScaling === false) return 1;
          if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
        }
        return fontScale;
      }

      const keyframes = elements.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scaleLength = (length) =>
          length === 'normal' ? length : `${parseFloat(length) * getScale(element)}px`;
        return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
      });
      // A filled animation overrides the styles without changing what React rendered.
      elements.forEach((element, index) =>
        element.animate(keyframes[index], { id: animationId, fill: 'forwards' }),
      );
    },
    { fontScale, animationId: ANIMATION_ID },
  );
}

import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. From the next resize on, this reports the root element's
 * `data-font-scale` instead, so that the screen audit can reach the layouts for large text.
 */
export function enableFontScaleOverride(): void {
  Dimensions.addEventListener('change', ({ window: dimensions }) => {
    dimensions.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}

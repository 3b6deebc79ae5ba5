import { act, renderHook } from '@testing-library/react-native';

import { darkTheme, lightTheme, useTheme } from '@/constants/theme';
import { useAppearanceStore } from '@/store/appearance';

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast({ text, fill }) {
  const luminances = [calculateLuminance(text), calculateLuminance(fill)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'every text colour of the %s theme has a contrast of 4.5 on its fills',
  (_name, { colors, tones, grades }) => {
    const tonePairs = Object.values(tones);
    const fills = [colors.page, colors.card, ...tonePairs.map(({ fill }) => fill)];
    const pairs = [
      ...tonePairs,
      ...Object.values(grades),
      ...tonePairs.map(({ text }) => ({ text, fill: colors.card })),
      ...fills.flatMap((fill) => [
        { text: colors.text, fill },
        { text: colors.mutedText, fill },
      ]),
      { text: colors.onPrimary, fill: colors.primary },
      { text: colors.tabIcon, fill: colors.tabBar },
    ];

    expect(pairs.filter((pair) => calculateContrast(pair) < 4.5)).toEqual([]);
  },
);

test('the chosen appearance overrides the system’s', () => {
  const { result } = renderHook(useTheme);
  expect(result.current).toBe(lightTheme);

  act(() => void useAppearanceStore.getState().setAppearance('dark'));

  expect(result.current).toBe(darkTheme);
});

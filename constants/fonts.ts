import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Nunito_500Medium, Nunito_700Bold };

export const fontFamilies = {
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 25 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21 },
  smallStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

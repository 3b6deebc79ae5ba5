import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { useAppearanceStore } from '@/store/appearance';

import { palette } from './palette';

export type Tone = 'neutral' | 'primary' | 'credit' | 'success' | 'warning' | 'error' | 'info';

/** A text colour and the fill on which it has a contrast of at least 4.5:1. */
export interface ColorPair {
  text: string;
  fill: string;
}

type ColorRole =
  | 'page'
  | 'card'
  | 'mutedFill'
  | 'text'
  | 'mutedText'
  | 'primary'
  | 'onPrimary'
  | 'border'
  | 'inputBorder'
  | 'tabBar'
  | 'tabIcon'
  | 'scrim'
  | 'shadow';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  tones: Record<Tone, ColorPair>;
  grades: Record<'premium95' | 'premium98' | 'premiumDiesel', ColorPair>;
}

const { white, scrim, shadow, grey, green, gold, amber, red, blue, violet } = palette;

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    page: white,
    card: white,
    mutedFill: grey[50],
    text: grey[900],
    mutedText: grey[600],
    primary: green[600],
    onPrimary: white,
    border: grey[200],
    inputBorder: grey[400],
    tabBar: grey[900],
    tabIcon: grey[300],
    scrim,
    shadow,
  },
  tones: {
    neutral: { text: grey[600], fill: grey[50] },
    primary: { text: green[600], fill: green[50] },
    credit: { text: gold[700], fill: gold[100] },
    success: { text: green[700], fill: green[100] },
    warning: { text: amber[700], fill: amber[100] },
    error: { text: red[700], fill: red[100] },
    info: { text: blue[700], fill: blue[100] },
  },
  grades: {
    premium95: { text: white, fill: blue[700] },
    premium98: { text: white, fill: violet[700] },
    premiumDiesel: { text: white, fill: grey[900] },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: grey[950],
    card: grey[850],
    mutedFill: grey[800],
    text: grey[100],
    mutedText: grey[350],
    primary: green[400],
    onPrimary: green[950],
    border: grey[750],
    inputBorder: grey[500],
    tabBar: grey[800],
    tabIcon: grey[350],
    scrim,
    shadow,
  },
  tones: {
    neutral: { text: grey[350], fill: grey[800] },
    primary: { text: green[400], fill: green[850] },
    credit: { text: gold[300], fill: gold[900] },
    success: { text: green[300], fill: green[900] },
    warning: { text: amber[300], fill: amber[900] },
    error: { text: red[300], fill: red[900] },
    info: { text: blue[300], fill: blue[900] },
  },
  grades: {
    premium95: { text: blue[900], fill: blue[300] },
    premium98: { text: violet[900], fill: violet[300] },
    premiumDiesel: { text: grey[900], fill: grey[100] },
  },
};

// One listener for the whole app, so that all components switch in the same render.
const useSystemScheme = create(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState(colorScheme));

export function useTheme(): Theme {
  const systemScheme = useSystemScheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook for the styles that `buildStyles` defines. They are built once per theme, on first use. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}

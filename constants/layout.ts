export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { tag: 6, button: 12, card: 16, hero: 24, pill: 999 } as const;

export const durationsMs = { fast: 120, normal: 200, slow: 320 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  /** Drivers wear gloves. */
  largeControl: 64,
  header: 68,
  contentMaxWidth: 640,
  wideContentMaxWidth: 1200,
  wideLayoutMinWidth: 900,
} as const;

/** A higher count is shown as "9+". */
export const MAX_BADGE_COUNT = 9;

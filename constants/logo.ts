/** SVG geometry of the logo, a drop filled to the brim. Shared by the app and the icon script. */
export const logo = {
  viewBox: '0 0 100 100',
  strokeWidth: 6,
  outlinePath: 'M50 6C61 21 82 40 82 62A32 32 0 0 1 18 62C18 40 39 21 50 6Z',
  fuelPath:
    'M36.5 38C45 33 53 44 64.5 39.5C69.5 47 73.5 54.5 73.5 62A23.5 23.5 0 0 1 26.5 62C26.5 54 31 46 36.5 38Z',
} as const;

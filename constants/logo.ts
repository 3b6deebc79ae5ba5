/** SVG geometry of the logo, a drop filled to the brim. Shared by the app and the icon script. */
export const logo = {
  viewBox: '0 0 100 100',
  strokeWidth: 6,
  outlinePath: 'M50 6C61 21 82 40 82 62A32 32 0 0 1 18 62C18 40 39 21 50 6Z',
  fuelPath:
    'M42.5 29.5C47 27.5 52 33 58 30C65.5 39.5 73.5 50.5 73.5 62A23.5 23.5 0 0 1 26.5 62C26.5 50.5 35 39 42.5 29.5Z',
} as const;

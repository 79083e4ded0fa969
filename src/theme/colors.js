export const colors = {
  background: '#2B2B2B',
  surface: '#222222',
  overlay: '#121212',
  heading: '#FFFFFF',
  text: '#F3EFE0',
  textMuted: '#B3B0A6',
  primary: '#25C088',
  // White on primary has a contrast of 2.3:1; this has 8.3:1.
  onPrimary: '#06100A',
  secondary: '#3E95FA',
  warning: '#FF9466',
  error: '#FF7B7B',
  rankFirst: '#FFD743',
  rankSecond: '#F3EFE0',
  rankThird: '#C68335',
  divider: '#D9D9D930',
  outline: '#7A7975',
  track: '#3A3A3A',
  backdrop: '#000000A6',
  mapLand: '#1D1E20',
  mapRoad: '#2D2F32',
  mapMainRoad: '#3C3F43',
  mapPark: '#1E3328',
  mapWater: '#17303F',
};

/** Colours that an admin can give a category. Each is readable as text and behind onPrimary. */
export const categoryPalette = {
  yellow: '#FFD743',
  teal: '#5FD3D0',
  silver: '#B8C0CC',
  blue: '#8FBFFF',
  lime: '#A5CF5B',
  violet: '#B592FF',
  orange: '#E8A060',
  red: '#FF7B7B',
  pink: '#F79AD3',
  mint: '#8FE3B0',
  sand: '#D9C59A',
  cyan: '#7FDBFF',
};

/** Appends an opacity from 0 to 1 to a #RRGGBB colour. */
export function applyOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const ARTWORK_COLORS = {
  ink: '#2A1405',
  white: '#FFFFFF',
  orange: '#FF8A3C',
  apricot: '#FFC78F',
  peach: '#FFE0CC',
  violet: '#5B4BD6',
  teal: '#0B7D6E',
  pink: '#C2317A',
  lightBackdrop: '#FFF3EB',
  // Light enough for the ink outlines and the violet details to show.
  darkBackdrop: '#C99B74',
} as const;

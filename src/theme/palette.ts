/** In Tamagui props these are theme values ("$gold"). Import them directly for SVG and icons. */
export const palette = {
  page: '#120607',
  sheet: '#1C0A0D',
  panel: '#2A1013',
  track: '#3D171C',
  selected: '#5C1A22',
  border: '#4A2A22',
  scrim: '#000000B3',
  shade: '#00000047',

  felt: '#1F4633',
  feltEdge: '#122B1F',

  gold: '#D4AF37',
  goldBright: '#F0C75E',
  goldDark: '#8F7322',
  goldBorder: '#D4AF3766',
  goldFaint: '#D4AF3726',
  onGold: '#241505',

  text: '#FAF3E3',
  secondary: '#CBB88F',
  muted: '#B3A284',

  positive: '#5CCB88',
  positiveFaint: '#5CCB881F',
  negative: '#F58A84',
  negativeFaint: '#F58A841F',
  neutral: '#B4B9BE',
  heatLow: '#6E2A2E',
  heatMedium: '#AC4644',

  // Actions avoid green and red, which mean right and wrong. Text on them is `onGold`.
  hit: '#79D0CB',
  stand: '#F2A868',
  double: '#93B4F7',
  split: '#D2A4EC',
  surrender: '#DDD5CB',

  cardPaper: '#FBF7EE',
  cardEdge: '#B9AE98',
  cardBlack: '#1A1414',
  cardRed: '#B71C2A',
} as const;

export type ColorName = keyof typeof palette;

export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;
export const SIZE = { touch: 44, button: 50, column: 560 } as const;

export const FONT_SIZE = { xs: 12, sm: 14, md: 16, lg: 18, xl: 22, xxl: 28, xxxl: 34 } as const;
export const LINE_HEIGHT = { xs: 16, sm: 20, md: 22, lg: 24, xl: 28, xxl: 36, xxxl: 44 } as const;

/** The largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 1.5;

export const MOTION = { pressScale: 0.96, pressOpacity: 0.7, pressMs: 150, sheetMs: 220 } as const;

/** iOS and Android treat two taps within this time as a double tap. */
export const DOUBLE_TAP_MS = 300;

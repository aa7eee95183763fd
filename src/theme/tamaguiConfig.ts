import { createAnimations } from '@tamagui/animations-react-native';
import { createFont, createTamagui, createTokens } from 'tamagui';

import { FONT_FAMILY } from './fonts';
import { FONT_SIZE, LINE_HEIGHT, MOTION, RADIUS, SIZE, SPACE } from './metrics';
import { palette } from './palette';

// Tamagui requires a `true` key in each scale as its default.
const fontScale = {
  size: { ...FONT_SIZE, true: FONT_SIZE.md },
  lineHeight: { ...LINE_HEIGHT, true: LINE_HEIGHT.md },
};

export const tamaguiConfig = createTamagui({
  animations: createAnimations({ sheet: { type: 'timing', duration: MOTION.sheetMs } }),
  fonts: {
    body: createFont({ family: FONT_FAMILY.body, ...fontScale }),
    strong: createFont({ family: FONT_FAMILY.strong, ...fontScale }),
    title: createFont({ family: FONT_FAMILY.title, ...fontScale }),
  },
  tokens: createTokens({
    space: { ...SPACE, true: SPACE.lg },
    size: { ...SIZE, true: SIZE.touch },
    radius: { ...RADIUS, true: RADIUS.md },
    zIndex: { true: 0 },
  }),
  themes: { dark: { ...palette, background: palette.page, color: palette.text } },
  settings: {
    defaultFont: 'body',
    disableSSR: true,
    // These two give web the same flex and position defaults as a phone.
    styleCompat: 'react-native',
    defaultPosition: 'relative',
  },
});

type AppConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- module augmentation
  interface TamaguiCustomConfig extends AppConfig {}
}

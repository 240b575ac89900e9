const light = {
  background: '#F4F1EA',
  surface: '#FFFEFB',
  ink: '#1B1A17',
  muted: '#6A655B',
  line: '#E3DED3',
  accent: '#2446C7',
  accentTint: '#E6EAFB',
  missing: '#B8321A',
  missingTint: '#FBE7E1',
  second: '#0B7F6B',
  secondTint: '#EFF9F5',
  star: '#B87700',
  /** Laid over any ground, for hover and press. */
  wash: '#1B1A1710',
  scrim: '#1B1A1759',
  shadow: '#1B1A1726',
};

export type Palette = typeof light;

const dark: Palette = {
  background: '#121211',
  surface: '#1C1B19',
  ink: '#F2EFE8',
  muted: '#A39E93',
  line: '#302E2A',
  accent: '#9DB1FF',
  accentTint: '#232A45',
  missing: '#FF9078',
  missingTint: '#3E211B',
  second: '#5FD6BE',
  secondTint: '#16332D',
  star: '#F5BE4B',
  wash: '#F2EFE814',
  scrim: '#000000A6',
  shadow: '#00000099',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 7, md: 10, lg: 16, pill: 999 } as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  note: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  heading: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  display: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
} as const;

export const TOUCH_TARGET = 44;

/** Lets each of two overlaid fonts show through the other. */
export const OVERLAY_OPACITY = 0.6;

/** Window widths from which menus are popovers, and from which the top bar is one line. */
export const breakpoints = { popover: 640, oneLineBar: 1120 } as const;

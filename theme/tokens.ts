export const TONES = ['blue', 'green', 'gold', 'red', 'violet', 'teal'] as const;
export type Tone = (typeof TONES)[number] | 'grey';

const light = {
  page: '#F4F7FC',
  card: '#FFFFFF',
  well: '#EBF0F8',
  edge: '#DDE4F0',
  ink: '#0B1736',
  quiet: '#52607A',
  main: '#1552E0',
  scrim: 'rgba(11, 23, 54, 0.55)',
  shadow: '0 6px 16px rgba(11, 23, 54, 0.06)',
  blue: { ink: '#1552E0', tint: '#E7EEFF' },
  green: { ink: '#0B7036', tint: '#E3F6EA' },
  gold: { ink: '#855000', tint: '#FFF1D2' },
  red: { ink: '#B81E38', tint: '#FDE9EC' },
  violet: { ink: '#6630D0', tint: '#F0E9FD' },
  teal: { ink: '#05697E', tint: '#DFF4F8' },
  grey: { ink: '#52607A', tint: '#EBF0F8' },
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#060D1D',
  card: '#0E1A33',
  well: '#162646',
  edge: '#22365C',
  ink: '#F5F8FF',
  quiet: '#A5B3CC',
  main: '#2A66F0',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
  blue: { ink: '#8DB2FF', tint: '#142B5E' },
  green: { ink: '#6FDB9A', tint: '#0F3326' },
  gold: { ink: '#FFC95C', tint: '#3A2C0E' },
  red: { ink: '#FF97A6', tint: '#421826' },
  violet: { ink: '#C3A6FF', tint: '#2A1E56' },
  teal: { ink: '#6AD5EA', tint: '#0C3040' },
  grey: { ink: '#A5B3CC', tint: '#162646' },
};

export const SCHEMES = { light, dark };

/** The same in light and dark. */
export const brand = {
  gradient: ['#0A1F66', '#1552E0', '#1E6BF0'],
  navy: '#0A1F66',
  blue: '#1552E0',
  stamp: '#FFC23D',
  done: '#0B7036',
  danger: '#B81E38',
  white: '#FFFFFF',
  black: '#000000',
  glass: 'rgba(10, 31, 102, 0.45)',
  frost: 'rgba(255, 255, 255, 0.14)',
  outline: 'rgba(255, 255, 255, 0.5)',
  watermark: 'rgba(255, 255, 255, 0.09)',
  halo: 'rgba(255, 194, 61, 0.35)',
} as const;

export const radii = { control: 18, card: 24, banner: 28, pill: 999 } as const;

export const FONTS = {
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  heavy: 'Figtree_800ExtraBold',
} as const;

const face = (weight: keyof typeof FONTS, fontSize: number, lineHeight: number) => ({
  fontFamily: FONTS[weight] as string,
  fontSize,
  lineHeight,
  letterSpacing: weight === 'heavy' ? fontSize * -0.02 : 0,
});

/** The kit's two sizes: the counter's tablet and a member's phone. */
export const SCALES = {
  counter: {
    type: {
      body: face('medium', 24, 32),
      label: face('bold', 24, 32),
      button: face('bold', 26, 32),
      heading: face('heavy', 30, 36),
      title: face('heavy', 36, 44),
      display: face('heavy', 48, 56),
      figure: face('heavy', 64, 72),
      total: face('heavy', 88, 96),
    },
    control: 72,
    target: 64,
    badge: 48,
    icon: 30,
    gutter: 24,
  },
  phone: {
    type: {
      body: face('medium', 18, 25),
      label: face('bold', 18, 25),
      button: face('bold', 19, 25),
      heading: face('heavy', 22, 28),
      title: face('heavy', 26, 32),
      display: face('heavy', 32, 38),
      figure: face('heavy', 44, 52),
      total: face('heavy', 60, 68),
    },
    control: 56,
    target: 48,
    badge: 36,
    icon: 22,
    gutter: 16,
  },
};

export type Scale = keyof typeof SCALES;
export type TypeStyle = keyof (typeof SCALES)['counter']['type'];

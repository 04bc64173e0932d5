const light = {
  page: '#F7F7F4',
  card: '#FFFFFF',
  line: '#E3E6E2',
  outline: '#C5CCC8',
  strongOutline: '#84918D',
  text: '#16211F',
  muted: '#566461',
  mutedTint: '#EBEDE9',
  primary: '#0B5D57',
  primaryTint: '#E8F4F1',
  onPrimary: '#FFFFFF',
  waiting: '#8A4B08',
  waitingTint: '#FDECD3',
  good: '#166534',
  goodTint: '#DCF3E3',
  danger: '#B42318',
  dangerTint: '#FDE8E5',
  indigo: '#33409B',
  indigoTint: '#E4E8FB',
  star: '#F59E0B',
  starEdge: '#B45309',
  scrim: 'rgba(10, 18, 17, 0.5)',
  photoGround: '#000000',
  onPhoto: '#FFFFFF',
  // The map's style stays light in the dark theme.
  onMap: '#0B5D57',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#0F1514',
  card: '#1A2220',
  line: '#2B3533',
  outline: '#44514E',
  strongOutline: '#6F7E7A',
  text: '#ECF1EF',
  muted: '#A2B0AC',
  mutedTint: '#252F2D',
  primary: '#6FD3C5',
  primaryTint: '#15332F',
  onPrimary: '#06211E',
  waiting: '#F5C27A',
  waitingTint: '#3A2A10',
  good: '#86DBA3',
  goodTint: '#14331F',
  danger: '#FF9C91',
  dangerTint: '#411B17',
  indigo: '#B4BEFA',
  indigoTint: '#252B52',
  starEdge: '#F59E0B',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS = { light, dark };

/** The colours that have a tint to stand on. */
export const TONES = ['primary', 'muted', 'waiting', 'good', 'danger', 'indigo'] as const;
export type Tone = (typeof TONES)[number];

/** Spacing, in steps of 4 points. */
export function space(steps: number): number {
  return steps * 4;
}

export const RADIUS = { sheet: 24, card: 16, control: 12, round: 999 } as const;

export const SIZE = { touch: 44, control: 48, thumbnail: 96, column: 640, wideColumn: 1200 } as const;

export const TYPE = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const;

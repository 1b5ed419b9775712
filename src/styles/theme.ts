export const colors = {
  primary: '#007676',
  primaryDark: '#0B4F52',
  /** Outlines only: its contrast on white is 3.1:1. */
  accent: '#23A2A4',
  primaryTint: '#E4F1EF',
  background: '#F3F7F7',
  surface: '#FFFFFF',
  text: '#1E2B2D',
  textSecondary: '#5B6B6D',
  onPrimary: '#FFFFFF',
  border: '#DDE6E5',
  controlOff: '#879596',
  danger: '#C62F3E',
  dangerTint: '#FDECEE',
  success: '#1D6B14',
  successTint: '#DCF6D8',
  warning: '#7A5200',
  warningTint: '#FEF3D7',
  star: '#E8A200',
  leaf: '#A4E8D2',
  headerStart: '#0B6B6E',
  headerEnd: '#0F7F77',
  /** Tiles and buttons on the header gradient. */
  headerTile: 'rgba(0, 0, 0, 0.16)',
  backdrop: 'rgba(16, 28, 30, 0.5)',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Fill and text pairs of tags and notices. Each reaches 4.5:1. */
export const tones = {
  primary: { fill: colors.primaryTint, text: colors.primary },
  waiting: { fill: colors.warningTint, text: colors.warning },
  accepted: { fill: '#E1F5FA', text: '#0A6277' },
  done: { fill: colors.successTint, text: colors.success },
  neutral: { fill: '#ECECEC', text: '#4D5560' },
  failed: { fill: colors.dangerTint, text: '#B02433' },
} as const;

export type Tone = keyof typeof tones;

export const tileColors = {
  teal: '#D9F0EC',
  green: '#D5F6E6',
  indigo: '#DDE4F5',
  cyan: '#D3F2F7',
  sand: '#F5EBD8',
} as const;

export const spacing = { gutter: 16, gap: 12 } as const;

export const sizes = { control: 50, touchTarget: 44 } as const;

export const radii = { tag: 6, control: 10, card: 12, dialog: 16, sheet: 20, chip: 22 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(30, 43, 45, 0.06)' },
  floating: { boxShadow: '0 4px 16px rgba(30, 43, 45, 0.2)' },
} as const;

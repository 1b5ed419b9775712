export type FontWeight = 'Regular' | 'SemiBold' | 'Bold';

/** Every preset sets lineHeight: Cairo's default is 1.87 em, and Android clips glyphs under a tight one. */
export const textPresets = {
  display: { fontSize: 28, lineHeight: 40, weight: 'Bold' },
  title: { fontSize: 20, lineHeight: 30, weight: 'Bold' },
  heading: { fontSize: 16, lineHeight: 24, weight: 'Bold' },
  button: { fontSize: 16, lineHeight: 24, weight: 'SemiBold' },
  input: { fontSize: 16, lineHeight: 24, weight: 'Regular' },
  label: { fontSize: 14, lineHeight: 22, weight: 'SemiBold' },
  body: { fontSize: 14, lineHeight: 22, weight: 'Regular' },
  tag: { fontSize: 12, lineHeight: 18, weight: 'Bold' },
  caption: { fontSize: 12, lineHeight: 18, weight: 'Regular' },
} as const;

export type TextPreset = keyof typeof textPresets;

export const MAX_FONT_SCALE = 1.6;

const ETHIOPIC_LETTER = /[\u1200-\u139F]/;

/** Cairo has no Ethiopic glyphs. The text decides, because Amharic names appear in every language. */
export function getFontFamily(text: string, weight: FontWeight): string {
  return `${ETHIOPIC_LETTER.test(text) ? 'NotoSansEthiopic' : 'Cairo'}-${weight}`;
}

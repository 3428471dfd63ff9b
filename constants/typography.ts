import { Platform } from 'react-native';

// Oxanium has no Cyrillic or Arabic glyphs. Phones fall back per glyph on their own; browsers need a font list.
const FALLBACK_FAMILIES = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const FONT_FAMILY = {
  regular: `Oxanium_400Regular${FALLBACK_FAMILIES}`,
  medium: `Oxanium_500Medium${FALLBACK_FAMILIES}`,
  semibold: `Oxanium_600SemiBold${FALLBACK_FAMILIES}`,
} as const;

export const TEXT_VARIANTS = {
  hero: { fontSize: 40, lineHeight: 46, fontFamily: FONT_FAMILY.medium },
  display: { fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILY.medium },
  title: { fontSize: 19, lineHeight: 24, fontFamily: FONT_FAMILY.medium },
  body: { fontSize: 16, lineHeight: 21, fontFamily: FONT_FAMILY.regular },
  secondary: { fontSize: 14, lineHeight: 18, fontFamily: FONT_FAMILY.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILY.regular },
} as const;

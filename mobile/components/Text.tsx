import {
  StyleSheet,
  Text as NativeText,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';
import type { Colour } from '@/constants/colours';
import { usePalette } from './theme';

// Devanagari vowel signs are clipped in a tighter line.
const sized = (fontSize: number) => ({ fontSize, lineHeight: fontSize * 1.5 });

const SIZES = StyleSheet.create({
  label: sized(12),
  small: sized(14),
  body: sized(16),
  title: sized(18),
  figure: sized(20),
  heading: sized(24),
  hero: sized(36),
});

const FONTS = StyleSheet.create({
  regular: { fontFamily: 'NotoRegular', includeFontPadding: false },
  bold: { fontFamily: 'NotoBold', includeFontPadding: false },
});

interface TextLook {
  size?: keyof typeof SIZES;
  tone?: Colour;
  bold?: boolean;
}

/** The counter has to fit above its keypad, so text follows the phone's setting only this far. */
export const LARGEST_TEXT_SCALE = 1.3;

/** For a text input, whose line height is left to the platform. */
export function useTextStyle({
  size = 'body',
  tone = 'ink',
  bold,
}: TextLook): StyleProp<TextStyle> {
  return [
    bold ? FONTS.bold : FONTS.regular,
    { color: usePalette()[tone], fontSize: SIZES[size].fontSize },
  ];
}

export function Text({
  size = 'body',
  tone = 'ink',
  bold,
  ...props
}: Omit<TextProps, 'style'> & TextLook) {
  const style = [SIZES[size], bold ? FONTS.bold : FONTS.regular, { color: usePalette()[tone] }];
  return <NativeText maxFontSizeMultiplier={LARGEST_TEXT_SCALE} style={style} {...props} />;
}

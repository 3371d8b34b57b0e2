import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import type { Colour } from '@/constants/colours';
import { usePalette } from './theme';

const SIZES = { label: 12, small: 14, body: 16, title: 18, figure: 20, heading: 24, hero: 36 };

export interface TextLook {
  size?: keyof typeof SIZES;
  tone?: Colour;
  bold?: boolean;
}

/** The counter has to fit above its keypad, so text follows the phone's setting only this far. */
export const LARGEST_TEXT_SCALE = 1.3;

export function useTextStyle({ size = 'body', tone = 'ink', bold = false }: TextLook): TextStyle {
  return {
    color: usePalette()[tone],
    fontFamily: bold ? 'NotoBold' : 'NotoRegular',
    fontSize: SIZES[size],
    includeFontPadding: false,
  };
}

export function Text({ size = 'body', tone, bold, style, ...props }: TextProps & TextLook) {
  // Devanagari vowel signs are clipped in anything tighter.
  const lineHeight = SIZES[size] * 1.5;
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[useTextStyle({ size, tone, bold }), { lineHeight }, style]}
      {...props}
    />
  );
}

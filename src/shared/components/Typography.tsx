import { Children, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { containsKannada } from '../formatting/text';
import { type ColorToken, colorTokens, fontFamilies, textVariants } from '../theme';

// Kannada stacks consonants below the baseline.
const KANNADA_LINE_HEIGHT_RATIO = 1.6;
const KANNADA_SERIF_SIZE_RATIO = 0.88;

type Props = TextProps & {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontFamilies.latin;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
};

/** Chooses the font by the text's script, not by the app's language, because names come in either. */
export function Typography({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { fontSize, lineHeight, weight: variantWeight } = textVariants[variant];
  const fontWeight = weight ?? variantWeight;
  const isKannada = Children.toArray(textProps.children).some(
    (child) => typeof child === 'string' && containsKannada(child),
  );
  const kannadaFontSize = fontWeight === 'serif' ? Math.round(fontSize * KANNADA_SERIF_SIZE_RATIO) : fontSize;

  return (
    <Text
      maxFontSizeMultiplier={fontWeight === 'serif' ? 1.5 : 2}
      {...textProps}
      style={[
        {
          color: colorTokens[color],
          textAlign: align,
          fontFamily: fontFamilies.latin[fontWeight],
          fontSize,
          lineHeight,
        },
        style,
        isKannada && {
          fontFamily: fontFamilies.kannada[fontWeight],
          fontSize: kannadaFontSize,
          lineHeight: Math.round(kannadaFontSize * KANNADA_LINE_HEIGHT_RATIO),
          letterSpacing: 0,
        },
      ]}
    />
  );
}

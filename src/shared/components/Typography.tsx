import { Children, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { containsKannada } from '../formatting/text';
import { type ColorToken, colorTokens, fontFamilies, MAX_FONT_SCALE, textVariants } from '../theme';

// Kannada stacks consonants below the baseline, so its lines are taller and its letters sit high in them.
const KANNADA_LINE_HEIGHT_RATIO = 1.55;
const KANNADA_OFFSET_RATIO = 0.14;
const KANNADA_SERIF_SIZE_RATIO = 0.88;

type FontWeight = keyof typeof fontFamilies.latin;

type Props = TextProps & {
  variant?: keyof typeof textVariants;
  weight?: FontWeight;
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
  children,
  ...textProps
}: Props): ReactElement {
  const { fontSize, lineHeight, weight: variantWeight } = textVariants[variant];
  const fontWeight = weight ?? variantWeight;
  const isKannada = Children.toArray(children).some(
    (child) => typeof child === 'string' && containsKannada(child),
  );

  return (
    <Text
      maxFontSizeMultiplier={fontWeight === 'serif' ? 1.5 : MAX_FONT_SCALE}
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
        isKannada && buildKannadaStyle(fontWeight, fontSize),
      ]}
    >
      {isKannada ? Children.map(children, (child) => wrapLatinWords(child, fontWeight)) : children}
    </Text>
  );
}

function buildKannadaStyle(fontWeight: FontWeight, latinFontSize: number): TextStyle {
  const fontSize =
    fontWeight === 'serif' ? Math.round(latinFontSize * KANNADA_SERIF_SIZE_RATIO) : latinFontSize;
  return {
    top: Math.round(fontSize * KANNADA_OFFSET_RATIO),
    fontFamily: fontFamilies.kannada[fontWeight],
    fontSize,
    lineHeight: Math.round(fontSize * KANNADA_LINE_HEIGHT_RATIO),
    letterSpacing: 0,
  };
}

/** Noto Sans Kannada has no Latin letters, and the system's fallback font would lose the weight. */
function wrapLatinWords(child: ReactNode, fontWeight: FontWeight): ReactNode {
  if (typeof child !== 'string') return child;
  // With a capture group, split returns the matches at the odd indexes.
  return child.split(/([A-Za-z][A-Za-z ]*)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={{ fontFamily: fontFamilies.latin[fontWeight] }}>
        {part}
      </Text>
    ),
  );
}

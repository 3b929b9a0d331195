import { Children, type ReactElement, type ReactNode, use } from 'react';
import { Dimensions, Text, type TextProps, type TextStyle } from 'react-native';

import { containsKannada, getLongestWordLength } from '../formatting/text';
import { type ColorToken, colorTokens, fontFamilies, textVariants } from '../theme';
import { MaxFontScaleContext } from './FixedRegion';

// Kannada stacks consonants below the baseline, so its lines are taller and its letters sit high in them.
const KANNADA_LINE_HEIGHT_RATIO = 1.55;
const KANNADA_OFFSET_RATIO = 0.14;
const KANNADA_SERIF_SIZE_RATIO = 0.88;

const MAX_SERIF_FONT_SCALE = 1.5;
// The mean width of a bold character as a ratio of the font size, and the margins of a screen and a card together.
const CHARACTER_WIDTH_RATIO = 0.58;
const HEADING_MARGIN_WIDTH = 72;

type FontWeight = keyof typeof fontFamilies.latin;

type TextSize = { fontSize: number; lineHeight: number };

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
  const fontWeight = weight ?? textVariants[variant].weight;
  const maxRegionScale = use(MaxFontScaleContext);
  const maxFontSizeMultiplier =
    textProps.maxFontSizeMultiplier ??
    (fontWeight === 'serif' ? Math.min(MAX_SERIF_FONT_SCALE, maxRegionScale) : maxRegionScale);
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const isKannada = containsKannada(text);
  const { fontSize, lineHeight } = fitLongestWord(textVariants[variant], text, maxFontSizeMultiplier);

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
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

/** Reduces a heading's size, at most to the body's, so that its longest word is not broken across lines. */
function fitLongestWord(size: TextSize, text: string, maxFontScale: number): TextSize {
  const minFontSize = textVariants.body.fontSize;
  if (size.fontSize <= minFontSize) return size;

  const { width, fontScale } = Dimensions.get('window');
  const characterWidth = CHARACTER_WIDTH_RATIO * Math.min(fontScale, maxFontScale);
  const fittingFontSize = (width - HEADING_MARGIN_WIDTH) / (getLongestWordLength(text) * characterWidth);
  if (fittingFontSize >= size.fontSize) return size;

  const fontSize = Math.max(minFontSize, Math.floor(fittingFontSize));
  return { fontSize, lineHeight: size.lineHeight - size.fontSize + fontSize };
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

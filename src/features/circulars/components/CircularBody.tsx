import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { openExternalUrl } from '@/core/device/openExternalUrl';
import { Typography } from '@/shared/components/Typography';
import { ignoreRepeatedTaps } from '@/shared/repeatedTaps';
import { colorTokens, fontFamilies, spacingScale } from '@/shared/theme';

const PARAGRAPH_SEPARATOR = /\n\s*\n/;
// The capture group makes split() return the URLs at the odd indexes. Closing punctuation is left out.
const URL_PATTERN = /(https:\/\/\S*[^\s.,;:!?)])/;

/** Each paragraph is its own text, so that it gets the font and line height of its own script. */
export function CircularBody({ body }: { body: string }): ReactElement {
  return (
    <View style={styles.body}>
      {body
        .trim()
        .split(PARAGRAPH_SEPARATOR)
        .map((paragraph, index) => (
          <Typography key={index} selectable style={styles.paragraph}>
            {renderTextWithLinks(paragraph)}
          </Typography>
        ))}
    </View>
  );
}

function renderTextWithLinks(text: string): ReactNode[] {
  return text.split(URL_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text
        key={index}
        role="link"
        style={styles.link}
        onPress={ignoreRepeatedTaps(() => void openExternalUrl(part))}
      >
        {part}
      </Text>
    ),
  );
}

const styles = StyleSheet.create({
  body: { gap: spacingScale.lg },
  paragraph: { lineHeight: 26 },
  // In a Kannada paragraph, the link would inherit a font without Latin letters.
  link: {
    color: colorTokens.accent,
    fontFamily: fontFamilies.latin.regular,
    textDecorationLine: 'underline',
  },
});

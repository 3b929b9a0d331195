import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BrandMark } from '@/shared/components/BrandMark';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { Typography } from '@/shared/components/Typography';
import { spacingScale } from '@/shared/theme';

const RINK_HEIGHT_RATIO = 0.38;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const rinkHeight = useWindowDimensions().height * RINK_HEIGHT_RATIO;
  // Without the illustration, the field and its button fit above the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <View style={styles.hero}>
      {!isKeyboardVisible && (
        <View style={[styles.illustration, { height: rinkHeight }]}>
          <RinkIllustration width={rinkHeight * 1.46} style={styles.rink} />
          <BrandMark size={96} />
        </View>
      )}
      <Typography role="heading" variant="display" align="center">
        {t('auth.appName')}
      </Typography>
      <Typography color="secondaryText" align="center" style={styles.tagline}>
        {t('auth.tagline')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacingScale.md },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  rink: { position: 'absolute' },
  tagline: { maxWidth: 270 },
});

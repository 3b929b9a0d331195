import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BrandMark } from '@/shared/components/BrandMark';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { Typography } from '@/shared/components/Typography';
import { useFontScale } from '@/shared/hooks/useFontScale';
import { useIsOffline } from '@/shared/state/connectionStore';
import { spacingScale } from '@/shared/theme';

const RINK_HEIGHT_RATIO = 0.38;
// Leaves room for the offline notice.
const OFFLINE_RINK_HEIGHT_RATIO = 0.22;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const heightRatio = useIsOffline() ? OFFLINE_RINK_HEIGHT_RATIO : RINK_HEIGHT_RATIO;
  const rinkHeight = useWindowDimensions().height * heightRatio;
  // Without the illustration, the field and its button fit above the keyboard, and on the screen with large text.
  const { isLargeText } = useFontScale();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <View style={styles.hero}>
      {!isKeyboardVisible && !isLargeText && (
        <View style={[styles.illustration, { height: rinkHeight }]}>
          <RinkIllustration width={rinkHeight * 1.46} style={styles.rink} />
          <BrandMark size={Math.round(rinkHeight * 0.3)} />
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

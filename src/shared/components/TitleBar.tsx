import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '../navigation';
import { MAX_FIXED_FONT_SCALE, MIN_TOUCH_SIZE, spacingScale } from '../theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

export type TitleBarProps = {
  title?: string;
  /** A tab's screen has none. */
  hasBackButton?: boolean;
  /** An `IconButton` or a link `Button`, at the right edge. */
  action?: ReactNode;
};

export function TitleBar({ title, hasBackButton = true, action }: TitleBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {hasBackButton && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigateBack} />}
      </View>
      {title ? (
        <Typography
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Typography>
      ) : null}
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacingScale.xs },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  action: { justifyContent: 'flex-end' },
  // numberOfLines clips at the text's box, and a Kannada subscript can extend past the last letter.
  title: { flexShrink: 1, paddingHorizontal: spacingScale.xs },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Typography } from '@/shared/components/Typography';
import { openTab } from '@/shared/navigation';
import { borderRadii, colorTokens, MIN_TOUCH_SIZE, spacingScale } from '@/shared/theme';

type Props = { message: string; hasEventsLink?: boolean };

export function NoEntriesRow({ message, hasEventsLink = true }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Typography variant="small" color="secondaryText" style={styles.message}>
        {message}
      </Typography>
      {hasEventsLink && (
        <Button
          variant="link"
          isCompact
          label={t('entries.browseEvents')}
          onPress={() => openTab('/events')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colorTokens.cardBorder,
    borderRadius: borderRadii.large,
  },
  message: { flexShrink: 1, paddingVertical: spacingScale.lg },
});

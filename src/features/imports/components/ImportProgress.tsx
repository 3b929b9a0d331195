import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { colorTokens } from '@/shared/theme';

export function ImportProgress({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollContent style={styles.content}>
      <ActivityIndicator size="large" color={colorTokens.accent} aria-label={title} />
      <Typography variant="heading" align="center" aria-live="polite">
        {title}
      </Typography>
      <Typography color="secondaryText" align="center">
        {t('imports.progressHint')}
      </Typography>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });

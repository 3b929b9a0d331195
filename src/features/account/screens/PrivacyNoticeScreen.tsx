import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/core/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { spacingScale } from '@/shared/theme';

import { usePrivacyNoticeQuery } from '../api';

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePrivacyNoticeQuery();

  return (
    <Screen title={t('auth.privacyNotice')} updatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} placeholder="article">
        {({ summary, sections }) => (
          <ScrollContent>
            <Typography weight="semibold">{summary}</Typography>
            {sections.map(({ heading, paragraphs }) => (
              <View key={heading} style={styles.section}>
                <Typography role="heading" variant="heading" color="accent">
                  {heading}
                </Typography>
                {paragraphs.map((paragraph) => (
                  <Typography key={paragraph} selectable>
                    {paragraph}
                  </Typography>
                ))}
              </View>
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacingScale.sm, marginTop: spacingScale.sm },
});

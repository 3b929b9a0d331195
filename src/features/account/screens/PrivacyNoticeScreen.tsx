import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { callApi } from '@/core/api/apiClient';
import { OFFLINE_CACHE } from '@/core/api/queryClient';
import { QueryContent } from '@/core/components/QueryContent';
import { getAppLanguage } from '@/core/i18n/language';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { spacingScale } from '@/shared/theme';

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['privacyNotice', getAppLanguage()],
    queryFn: () => callApi((apiClient) => apiClient.GET('/privacy-notice')),
    meta: OFFLINE_CACHE,
  });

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

import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/core/api/apiClient';
import { OFFLINE_CACHE } from '@/core/api/queryClient';
import { QueryContent } from '@/core/components/QueryContent';
import { getLanguage } from '@/core/i18n/language';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Section } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['privacyNotice', getLanguage()],
    queryFn: () => callApi((apiClient) => apiClient.GET('/privacy-notice')),
    meta: OFFLINE_CACHE,
  });

  return (
    <Screen title={t('auth.privacyNotice')} updatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} placeholder="detail">
        {({ summary, sections }) => (
          <ScrollContent>
            <Typography weight="semibold">{summary}</Typography>
            {sections.map(({ heading, paragraphs }) => (
              <Section key={heading} title={heading}>
                {paragraphs.map((paragraph) => (
                  <Typography key={paragraph} selectable>
                    {paragraph}
                  </Typography>
                ))}
              </Section>
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuerySectionContent } from '@/core/components/QueryContent';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';

import { CircularRow } from './CircularRow';
import { useCircularListQuery } from '../api';

/** Shares the list screen's query, so that opening Home saves the recent circulars for offline reading. */
export function LatestCircularSection(): ReactElement {
  const { t } = useTranslation();
  const query = useCircularListQuery({});

  return (
    <TitledSection
      title={t('circulars.latest')}
      action={{ label: t('common.seeAll'), onPress: () => router.push('/circulars') }}
    >
      <QuerySectionContent query={query} placeholder="rows">
        {([circular]) => (
          <ListGroup>
            {circular ? (
              <CircularRow circular={circular} />
            ) : (
              <ListRow
                leading={<IconTile icon={ScrollText} color="secondaryText" />}
                title={t('circulars.empty.title')}
                subtitle={t('circulars.empty.message')}
              />
            )}
          </ListGroup>
        )}
      </QuerySectionContent>
    </TitledSection>
  );
}

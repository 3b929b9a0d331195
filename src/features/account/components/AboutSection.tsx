import Constants from 'expo-constants';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';

import { SupportRow } from './SupportRow';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { data: config } = useConfigQuery();

  return (
    <TitledSection title={t('account.about.title')}>
      <ListGroup>
        {config && <SupportRow title={t('account.about.support')} supportContact={config.supportContact} />}
        <ListRow icon={Shield} title={t('auth.privacyNotice')} onPress={() => router.push('/privacy')} />
        <ListRow
          icon={Info}
          title={t('account.about.version', { version: Constants.expoConfig?.version ?? '' })}
          subtitle={config?.associationName}
        />
      </ListGroup>
    </TitledSection>
  );
}

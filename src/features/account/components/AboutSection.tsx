import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/SectionHeading';
import { formatContact } from '@/shared/formatting/text';
import { showToast } from '@/shared/state/toastStore';

import { buildSupportUrl } from '../buildSupportUrl';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { data: config } = useConfigQuery();
  const supportUrl = config && buildSupportUrl(config.supportContact);

  const openSupportUrl = (url: string): void => {
    openURL(url).catch(() => showToast(t('account.about.supportUnavailable'), 'danger'));
  };

  return (
    <Section title={t('account.about.title')}>
      <ListGroup>
        {config && (
          <ListRow
            icon={LifeBuoy}
            title={t('account.about.support')}
            subtitle={formatContact(config.supportContact)}
            onPress={supportUrl ? () => openSupportUrl(supportUrl) : undefined}
          />
        )}
        <ListRow icon={Shield} title={t('auth.privacyNotice')} onPress={() => router.push('/privacy')} />
        <ListRow
          icon={Info}
          title={t('account.about.version', { version: Constants.expoConfig?.version ?? '' })}
          subtitle={config?.associationName}
        />
      </ListGroup>
    </Section>
  );
}

import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/core/api/types';
import { changeAppLanguage, getAppLanguage, LANGUAGE_OPTIONS } from '@/core/i18n/language';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { TitledSection } from '@/shared/components/SectionHeading';

import { updateAccount } from '../api';

/** The phone stores the language of its screens, and the server that of this session's pushes. */
async function changeLanguage(language: Language): Promise<void> {
  await changeAppLanguage(language);
  await updateAccount({ language });
}

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const languageMutation = useMutation({ mutationFn: changeLanguage });

  return (
    <TitledSection title={t('account.preferences')}>
      <ListGroup>
        <ListRow
          icon={Languages}
          title={t('auth.language')}
          subtitle={LANGUAGE_OPTIONS.find(({ value }) => value === getAppLanguage())?.label}
          requiresConnection
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon={Bell}
          title={t('account.notifications.title')}
          subtitle={t('account.notifications.subtitle')}
          onPress={() => router.push('/settings/notifications')}
        />
      </ListGroup>
      {isSheetOpen && (
        <OptionSheet
          title={t('auth.language')}
          options={LANGUAGE_OPTIONS}
          value={getAppLanguage()}
          onSelect={(language) => languageMutation.mutate(language)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </TitledSection>
  );
}

import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import type { ContactType, User } from '@/core/api/types';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { formatContact } from '@/shared/formatting/text';

import { AddRoleRow } from './AddRoleRow';
import { SELF_SERVICE_ROLES } from '../selfServiceRoles';

export function AccountDetailsSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isSmsEnabled = useConfigQuery().data?.isSmsEnabled;

  return (
    <TitledSection title={t('account.details')}>
      <ListGroup>
        <ListRow
          icon={UserRound}
          title={t('account.name.title')}
          requiresConnection
          onPress={() => router.push('/settings/name')}
        />
        {(user.phone !== null || isSmsEnabled) && <ContactRow contactType="phone" contact={user.phone} />}
        {!user.phone && (isSmsEnabled === false || user.unverifiedPhone) && (
          <ListRow
            icon={Phone}
            title={t('account.unverifiedPhone.title')}
            subtitle={
              user.unverifiedPhone
                ? formatContact(user.unverifiedPhone)
                : t('account.unverifiedPhone.benefit')
            }
            requiresConnection
            onPress={() => router.push('/settings/phone-to-call')}
          />
        )}
        <ContactRow contactType="email" contact={user.email} />
        {SELF_SERVICE_ROLES.filter((role) => !user.roles.includes(role)).map((role) => (
          <AddRoleRow key={role} role={role} />
        ))}
      </ListGroup>
    </TitledSection>
  );
}

function ContactRow({
  contactType,
  contact,
}: {
  contactType: ContactType;
  contact: string | null;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={contactType === 'phone' ? Smartphone : Mail}
      title={t(`account.${contactType}.${contact ? 'label' : 'add'}`)}
      subtitle={contact ? formatContact(contact) : t('account.contact.benefit')}
      requiresConnection
      onPress={() => router.push(`/settings/contact?contactType=${contactType}`)}
    />
  );
}

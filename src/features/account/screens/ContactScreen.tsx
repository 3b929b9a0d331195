import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactType } from '@/core/api/types';
import { updateCurrentUser } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { CodeForm, type SentCode } from '@/features/auth';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { addContact } from '../api';
import { ContactForm } from '../components/ContactForm';

/** Adds, replaces or removes the contact of one type. */
export function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { contactType = 'email' } = useLocalSearchParams<{ contactType?: ContactType }>();
  // Fixed at mount, because the user has the new contact while the screen closes.
  const [currentContact] = useState(useCurrentUser()[contactType]);
  const [sentCode, setSentCode] = useState<SentCode>();
  const [initialContact, setInitialContact] = useState('');

  const editContact = ({ contact }: SentCode): void => {
    setInitialContact(contact);
    setSentCode(undefined);
  };

  return (
    <Screen
      title={t(`account.${contactType}.${currentContact ? 'label' : 'add'}`)}
      action={
        sentCode && (
          <IconButton
            icon={Pencil}
            label={t(`account.${contactType}.change`)}
            onPress={() => editContact(sentCode)}
          />
        )
      }
    >
      {sentCode ? (
        <CodeForm
          {...sentCode}
          submitLabel={t('account.contact.verify')}
          verifyCode={(code) => addContact(sentCode.contact, code)}
          onSuccess={(user) => {
            updateCurrentUser(user);
            showToast(t(currentContact ? 'common.saved' : `account.${contactType}.success`));
            navigateBack();
          }}
        />
      ) : (
        <ContactForm
          contactType={contactType}
          currentContact={currentContact}
          initialContact={initialContact}
          onCodeSent={setSentCode}
        />
      )}
    </Screen>
  );
}

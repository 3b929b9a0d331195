import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateCurrentUser } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { CodeForm, type SentCode } from '@/features/auth';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { addContact } from '../api';
import { ContactForm } from '../components/ContactForm';

export function AddContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { phone } = useCurrentUser();
  // Fixed at mount, because the user has both types while the screen closes.
  const [contactType] = useState<'phone' | 'email'>(phone ? 'email' : 'phone');
  const [sentCode, setSentCode] = useState<SentCode>();
  const [initialContact, setInitialContact] = useState('');

  const editContact = ({ contact }: SentCode): void => {
    setInitialContact(contact);
    setSentCode(undefined);
  };

  return (
    <Screen
      title={t(`account.${contactType}.add`)}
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
            showToast(t(`account.${contactType}.success`));
            navigateBack();
          }}
        />
      ) : (
        <ContactForm contactType={contactType} initialContact={initialContact} onCodeSent={setSentCode} />
      )}
    </Screen>
  );
}

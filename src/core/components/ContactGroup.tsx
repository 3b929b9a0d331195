import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { formatContact } from '@/shared/formatting/text';

import { openExternalUrl } from '../device/openExternalUrl';

type Props = {
  /** The people to contact, who all have the role in `roleLabel`. */
  names?: string[];
  roleLabel?: string;
  phone: string | null;
  /** Defaults to the grouping of a mobile number. */
  formattedPhone?: string | null;
  email: string | null;
};

export function ContactGroup({ names = [], roleLabel, phone, formattedPhone, email }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {names.map((name, index) => (
        <ListRow key={index} icon={UserRound} title={name} subtitle={roleLabel} />
      ))}
      {phone && (
        <ListRow
          icon={Phone}
          iconColor="accent"
          title={formattedPhone ?? formatContact(phone)}
          subtitle={t('directory.contact.call')}
          onPress={() => void openExternalUrl(`tel:${phone}`)}
        />
      )}
      {email && (
        <ListRow
          icon={Mail}
          iconColor="accent"
          title={email}
          subtitle={t('directory.contact.email')}
          onPress={() => void openExternalUrl(`mailto:${email}`)}
        />
      )}
      {!phone && !email && (
        <ListRow icon={Phone} title={t('directory.contact.none')} titleColor="secondaryText" />
      )}
    </ListGroup>
  );
}

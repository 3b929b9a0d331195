import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { formatContact, joinDetails } from '@/shared/formatting/text';

import { openExternalUrl } from '../device/openExternalUrl';

type Props = {
  /** The people to contact, who all have the role in `roleLabel`. */
  names?: string[];
  roleLabel?: string;
  phone: string | null;
  /** Defaults to the grouping of a mobile number. */
  formattedPhone?: string | null;
  /** Marks a number that nobody has confirmed with a code. */
  isPhoneUnverified?: boolean;
  email: string | null;
};

export function ContactGroup(props: Props): ReactElement {
  const { names = [], roleLabel, phone, formattedPhone, isPhoneUnverified, email } = props;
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
          subtitle={joinDetails([
            t('directory.contact.call'),
            isPhoneUnverified && t('directory.contact.unverified'),
          ])}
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

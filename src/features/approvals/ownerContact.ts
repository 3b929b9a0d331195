import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';

import type { Member } from '@/core/api/types';
import { openExternalUrl } from '@/core/device/openExternalUrl';
import { i18n } from '@/core/i18n/i18n';
import { formatContact, joinDetails } from '@/shared/formatting/text';

type ContactAction = { icon: LucideIcon; label: string; contact: string; openContact: () => void };

/** Calls the skater's owner, or writes to one who has no phone number. */
export function getContactAction({ name, phone, isPhoneVerified, email }: Member['owner']): ContactAction {
  const contact = formatContact(phone ?? email ?? '');
  return {
    icon: phone ? Phone : Mail,
    label: i18n.t(phone ? 'approvals.owner.call' : 'approvals.owner.write', { name: name ?? contact }),
    contact: joinDetails([
      contact,
      phone !== null && !isPhoneVerified && i18n.t('directory.contact.unverified'),
    ]),
    openContact: () => void openExternalUrl(phone ? `tel:${phone}` : `mailto:${contact}`),
  };
}

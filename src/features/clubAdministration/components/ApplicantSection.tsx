import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubDetail } from '@/core/api/types';
import { ContactGroup } from '@/core/components/ContactGroup';
import { TitledSection } from '@/shared/components/SectionHeading';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';

export function ApplicantSection({ club: { applicant, createdAt } }: { club: ClubDetail }): ReactElement {
  const { t } = useTranslation();
  const contact = applicant?.contact ?? null;
  const isEmail = contact?.includes('@');

  return (
    <TitledSection title={t('clubAdministration.applicant')}>
      <ContactGroup
        names={[applicant?.name ?? t('common.unavailable')]}
        roleLabel={t('clubAdministration.appliedOn', {
          date: formatShortDate(getAssociationDate(createdAt)),
        })}
        phone={isEmail ? null : contact}
        email={isEmail ? contact : null}
      />
    </TitledSection>
  );
}

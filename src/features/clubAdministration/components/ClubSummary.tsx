import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubDetail } from '@/core/api/types';
import { translateReason } from '@/core/formatting/reasons';
import { ClubStatusChip } from '@/features/clubs';
import { Avatar } from '@/shared/components/Avatar';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ProfileHeader } from '@/shared/components/ProfileHeader';
import { formatDistrictName, joinDetails } from '@/shared/formatting/text';

export function ClubSummary({ club }: { club: ClubDetail }): ReactElement {
  const { t } = useTranslation();
  const { name, status, statusReason } = club;
  const districtName = formatDistrictName(club.districtName, club.districtKannadaName);

  return (
    <>
      <ProfileHeader
        image={<Avatar name={name} size={80} />}
        name={name}
        subtitle={joinDetails([districtName, club.address])}
      >
        <ClubStatusChip status={status} />
      </ProfileHeader>
      {status === 'pending' && !club.isDistrictActive && (
        <InlineAlert
          tone="warning"
          title={t('clubAdministration.inactiveDistrict.title', { districtName })}
          message={t('clubAdministration.inactiveDistrict.message')}
        />
      )}
      {statusReason ? (
        <InlineAlert
          tone={status === 'rejected' ? 'danger' : 'warning'}
          title={t('common.form.reason')}
          message={translateReason(statusReason)}
        />
      ) : null}
    </>
  );
}

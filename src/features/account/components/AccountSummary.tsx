import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/core/api/types';
import { Avatar } from '@/shared/components/Avatar';
import { ProfileHeader } from '@/shared/components/ProfileHeader';
import { StatusChip } from '@/shared/components/StatusChip';
import { formatDistrictName, joinDetails } from '@/shared/formatting/text';

import { isSelfServiceRole } from '../selfServiceRoles';

export function AccountSummary({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const name = user.name ?? '';

  return (
    <ProfileHeader image={<Avatar name={name} size={80} />} name={name}>
      {user.roleGrants.map(({ id, role, clubName, districtName, districtKannadaName }) => (
        <StatusChip
          key={id}
          {...(!isSelfServiceRole(role) && { icon: ShieldCheck, color: 'accent' })}
          label={joinDetails([
            t(`common.role.${role}`),
            clubName,
            districtName && formatDistrictName(districtName, districtKannadaName),
          ])}
        />
      ))}
    </ProfileHeader>
  );
}

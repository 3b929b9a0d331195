import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/core/api/types';
import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatDistrictName, joinDetails } from '@/shared/formatting/text';
import { spacingScale } from '@/shared/theme';

import { isSelfServiceRole } from '../selfServiceRoles';

export function AccountSummary({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <RinkIllustration width={240} style={styles.rink} />
      <Avatar name={user.name ?? ''} size={64} />
      <View style={styles.details}>
        <Typography variant="title">{user.name}</Typography>
        <ChipRow>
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
        </ChipRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
  rink: { position: 'absolute', top: -84, right: -76 },
  details: { gap: spacingScale.sm },
});

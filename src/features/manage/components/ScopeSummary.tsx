import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Overview, RoleGrant } from '@/core/api/types';
import { Card } from '@/shared/components/Card';
import { FigureRow } from '@/shared/components/FigureRow';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';

type Props = { grants: RoleGrant[]; overview: Overview; isOrganizer: boolean };

export function ScopeSummary({ grants, overview: { statistics, queues }, isOrganizer }: Props): ReactElement {
  const { t } = useTranslation();
  const roles = [...new Set(grants.map((grant) => grant.role))];
  const figures = isOrganizer
    ? ([
        ['skaters', statistics.memberCount],
        ['clubs', statistics.clubCount],
        ['openEvents', statistics.openEventCount],
      ] as const)
    : ([
        ['members', statistics.memberCount],
        ['requests', queues.clubQueues.reduce((sum, queue) => sum + queue.membershipCount, 0)],
        ['entries', queues.clubQueues.reduce((sum, queue) => sum + queue.entryCount, 0)],
      ] as const);

  return (
    <Card>
      <RinkIllustration width={220} style={styles.rink} />
      <ChipRow>
        {roles.map((role) => (
          <StatusChip key={role} icon={ShieldCheck} color="accent" label={t(`common.role.${role}`)} />
        ))}
      </ChipRow>
      <FigureRow
        figures={figures.map(([name, count]) => ({ label: t(`manage.figures.${name}`, { count }), count }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  rink: { position: 'absolute', top: -104, right: -116 },
});

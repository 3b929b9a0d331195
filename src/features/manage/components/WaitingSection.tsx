import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Overview } from '@/core/api/types';
import { CountIndicator } from '@/shared/components/CountIndicator';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { countDaysBetween, getAssociationDate } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';

type Queue = { icon: LucideIcon; title: string; subtitle: string; count: number; path: string };

/** One row per non-empty queue. The counts add up to the tab's badge. */
export function WaitingSection({ queues }: { queues: Overview['queues'] }): ReactElement {
  const { t } = useTranslation();
  const waitingDayCount = countDaysBetween(
    getAssociationDate(queues.oldestClubApplicationAt ?? undefined),
    getAssociationDate(),
  );
  const allQueues: Queue[] = [
    ...queues.clubQueues.flatMap(({ clubId, clubName, membershipCount, entryCount }) => [
      {
        icon: UserPlus,
        title: t('manage.waiting.memberships'),
        subtitle: clubName,
        count: membershipCount,
        path: `/clubs/${clubId}/console?tab=memberships`,
      },
      {
        icon: Ticket,
        title: t('manage.waiting.entries'),
        subtitle: clubName,
        count: entryCount,
        path: `/clubs/${clubId}/console?tab=entries`,
      },
    ]),
    ...queues.transferQueues.map(({ eventId, eventTitle, transferCount, totalPaise }) => ({
      icon: Wallet,
      title: t('manage.waiting.transfers'),
      subtitle: joinDetails([eventTitle, formatRupees(totalPaise)]),
      count: transferCount,
      path: `/events/${eventId}/payments`,
    })),
    ...queues.eventRefundQueues.map(({ eventId, eventTitle, refundCount, totalPaise }) => ({
      icon: Undo2,
      title: t('manage.waiting.refunds'),
      subtitle: joinDetails([eventTitle, formatRupees(totalPaise)]),
      count: refundCount,
      path: `/events/${eventId}/payments?tab=refunds`,
    })),
    {
      icon: Undo2,
      title: t('manage.waiting.refunds'),
      subtitle: t('manage.waiting.refundTotal', { amount: formatRupees(queues.refundTotalPaise) }),
      count: queues.refundCount,
      path: '/refunds',
    },
    {
      icon: Building2,
      title: t('manage.waiting.newClubs'),
      subtitle:
        waitingDayCount > 0
          ? t('manage.waiting.oldest', { count: waitingDayCount })
          : t('manage.waiting.appliedToday'),
      count: queues.clubApplicationCount,
      path: '/manage-clubs?filter=pending',
    },
    {
      icon: UserRoundX,
      title: t('manage.waiting.withoutAdmin'),
      subtitle: t('manage.waiting.withoutAdminHint'),
      count: queues.clubWithoutAdminCount,
      path: '/manage-clubs?filter=without_admin',
    },
  ];
  const waitingQueues = allQueues.filter((queue) => queue.count > 0);

  return (
    <TitledSection title={t('manage.waiting.title')}>
      <ListGroup>
        {waitingQueues.map(({ count, path, ...rowProps }) => (
          <ListRow
            key={path}
            {...rowProps}
            accessory={<CountIndicator count={count} />}
            hasChevron
            onPress={() => router.push(path)}
          />
        ))}
        {waitingQueues.length === 0 && (
          <ListRow
            icon={CircleCheck}
            iconColor="success"
            title={t('manage.waiting.empty.title')}
            subtitle={t('manage.waiting.empty.message')}
          />
        )}
      </ListGroup>
    </TitledSection>
  );
}

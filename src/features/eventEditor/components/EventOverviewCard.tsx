import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Event, EventStatus } from '@/core/api/types';
import { formatFee, getEventColor, useRegistrationStatus } from '@/features/events';
import { Card } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatDateRange, formatDeadline } from '@/shared/formatting/dates';
import { formatDistrictName, joinDetails } from '@/shared/formatting/text';
import type { ColorToken } from '@/shared/theme';

const STATUS_APPEARANCES: Record<EventStatus, { icon: LucideIcon; color: ColorToken }> = {
  draft: { icon: PencilLine, color: 'accent' },
  published: { icon: CircleCheck, color: 'success' },
  closed: { icon: Lock, color: 'secondaryText' },
  cancelled: { icon: Ban, color: 'danger' },
};

export function EventOverviewCard({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const { isOpen, label } = useRegistrationStatus(event);
  const status = event.status === 'published' && !isOpen ? 'closed' : event.status;
  const { districtName, districtKannadaName } = event;

  return (
    <Card>
      <RinkIllustration width={220} color={getEventColor(event)} style={styles.rink} />
      <ChipRow>
        <StatusChip label={isOpen ? t('eventEditor.manage.open') : label} {...STATUS_APPEARANCES[status]} />
        <StatusChip
          label={
            districtName ? formatDistrictName(districtName, districtKannadaName) : t('common.level.state')
          }
        />
      </ChipRow>
      <Typography role="heading" variant="title">
        {event.title}
      </Typography>
      <IconText icon={Calendar} text={formatDateRange(event, { hasWeekdays: true })} />
      <IconText icon={MapPin} text={event.venue} />
      <IconText
        icon={Clock}
        text={t('eventEditor.manage.deadline', { deadline: formatDeadline(event.regDeadline) })}
      />
      <IconText
        icon={Ticket}
        text={joinDetails([
          formatFee(event),
          t('eventEditor.categories.count', { count: event.categories.length }),
        ])}
      />
      {event.payee && <IconText icon={Wallet} text={joinDetails([event.payee.upiId, event.payee.name])} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  rink: { position: 'absolute', top: -80, right: -100, opacity: 0.5 },
});

import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { Event, EventSummary } from '@/core/api/types';
import { openExternalUrl } from '@/core/device/openExternalUrl';
import { translateReason } from '@/core/formatting/reasons';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatDateRange, formatDeadline } from '@/shared/formatting/dates';
import { spacingScale } from '@/shared/theme';

import { formatLevel, getEventColor } from '../eventAppearance';
import { useRegistrationStatus } from '../hooks/useRegistrationStatus';

// Each opens the phone's own maps app.
const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

export function EventOverview({ event }: { event: EventSummary & Partial<Event> }): ReactElement {
  const { t } = useTranslation();
  const registration = useRegistrationStatus(event);
  const deadline = formatDeadline(event.regDeadline);

  return (
    <>
      <View style={styles.heading}>
        <ChipRow>
          <StatusChip color={getEventColor(event)} label={formatLevel(event)} />
          {event.disciplines.map((discipline) => (
            <StatusChip key={discipline} label={t(`common.discipline.${discipline}`)} />
          ))}
        </ChipRow>
        <Typography role="heading" variant="title" style={styles.title}>
          {event.title}
        </Typography>
      </View>
      {event.status === 'draft' && (
        <InlineAlert tone="accent" icon={Eye} message={t('events.detail.draft')} />
      )}
      {event.cancelReason ? (
        <InlineAlert title={t('events.detail.cancelled')} message={translateReason(event.cancelReason)} />
      ) : null}
      <ListGroup>
        <ListRow icon={Calendar} title={formatDateRange(event, { hasWeekdays: true })} />
        <ListRow
          icon={MapPin}
          title={event.venue}
          action={
            <Button
              variant="link"
              isCompact
              label={t('events.detail.map')}
              aria-label={t('events.detail.openMap')}
              onPress={() => void openExternalUrl(MAP_SEARCH_URL + encodeURIComponent(event.venue))}
            />
          }
        />
        <ListRow
          icon={Clock}
          iconColor={registration.color}
          title={registration.label}
          subtitle={registration.isOpen ? deadline : t('events.detail.deadline', { deadline })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: spacingScale.xxl },
  heading: { gap: spacingScale.sm },
});

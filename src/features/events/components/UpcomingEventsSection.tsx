import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { EventSummary } from '@/core/api/types';
import { QuerySectionContent } from '@/core/components/QueryContent';
import { Card } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { useFontScale } from '@/shared/hooks/useFontScale';
import { getServerTime } from '@/shared/state/serverTime';
import { spacingScale } from '@/shared/theme';

import { EventBackdrop } from './EventBackdrop';
import { useEventListQuery } from '../api';
import { formatLevel, getEventColor } from '../eventAppearance';
import { isRegistrationOpen, useRegistrationStatus } from '../hooks/useRegistrationStatus';

const MAX_CARD_COUNT = 5;
// Part of the next card stays visible, which shows that the row scrolls.
const CARD_WIDTH_RATIO = 0.79;

export function UpcomingEventsSection(): ReactElement {
  const { t } = useTranslation();
  const query = useEventListQuery({});

  return (
    <TitledSection
      title={t('events.upcoming')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/events') }}
    >
      <QuerySectionContent query={query} placeholder="cards">
        {(events) => <EventCarousel events={selectFeaturedEvents(events)} />}
      </QuerySectionContent>
    </TitledSection>
  );
}

/** Events with open registration come first. */
function selectFeaturedEvents(events: EventSummary[]): EventSummary[] {
  const now = getServerTime();
  const openEvents = events.filter((event) => isRegistrationOpen(event, now));
  const closedEvents = events.filter(
    (event) => !isRegistrationOpen(event, now) && event.status !== 'cancelled',
  );
  return [...openEvents, ...closedEvents].slice(0, MAX_CARD_COUNT);
}

function EventCarousel({ events }: { events: EventSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { isLargeText } = useFontScale();
  const cardWidth =
    events.length === 1 || isLargeText ? width - 2 * spacingScale.lg : Math.round(width * CARD_WIDTH_RATIO);

  if (events.length === 0) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Trophy} color="secondaryText" />}
          title={t('events.empty.title')}
          subtitle={t('events.empty.message')}
        />
      </ListGroup>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacingScale.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    >
      {events.map((event) => (
        <FeaturedEventCard key={event.id} event={event} width={cardWidth} />
      ))}
    </ScrollView>
  );
}

function FeaturedEventCard({ event, width }: { event: EventSummary; width: number }): ReactElement {
  const registration = useRegistrationStatus(event);
  const color = getEventColor(event);

  return (
    <Card onPress={() => router.push(`/events/${event.id}`)} style={{ width }}>
      <EventBackdrop color={color} height={170} rinkWidth={220} />
      <ChipRow>
        <StatusChip color={color} label={formatLevel(event)} />
      </ChipRow>
      <Typography variant="title" numberOfLines={3} maxFontSizeMultiplier={1.2} style={styles.cardTitle}>
        {event.title}
      </Typography>
      <View style={styles.cardDetails}>
        <Typography variant="small" color="secondaryText" numberOfLines={2}>
          {joinDetails([formatDateRange(event), event.venue])}
        </Typography>
        <IconText icon={Clock} weight="semibold" color={registration.color} text={registration.label} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacingScale.lg },
  carouselContent: { gap: spacingScale.md, paddingHorizontal: spacingScale.lg },
  cardTitle: { flexGrow: 1, paddingRight: spacingScale.xl },
  cardDetails: { gap: 6 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScheduleRow } from '@/core/api/types';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';
import { formatTime, formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';
import { useFontScale } from '@/shared/hooks/useFontScale';
import { spacingScale } from '@/shared/theme';

/** The schedule, grouped by day. */
export function ScheduleSection({ schedule }: { schedule: ScheduleRow[] }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useFontScale();
  const dates = new Set(schedule.map(({ startsAt }) => getAssociationDate(startsAt)));

  return (
    <TitledSection title={t('events.detail.schedule')}>
      <ListGroup>
        {[...dates].map((date) => (
          <ListRow key={date} title={formatWeekdayDate(date)}>
            {schedule
              .filter(({ startsAt }) => getAssociationDate(startsAt) === date)
              .map(({ startsAt, title }, index) => (
                <View key={index} accessible style={styles.session}>
                  <Typography
                    variant="small"
                    weight="semibold"
                    color="secondaryText"
                    style={isLargeText ? styles.stackedTime : styles.time}
                  >
                    {formatTime(startsAt)}
                  </Typography>
                  <Typography variant="small" style={styles.title}>
                    {title}
                  </Typography>
                </View>
              ))}
          </ListRow>
        ))}
      </ListGroup>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  session: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.sm,
    paddingVertical: spacingScale.xs,
  },
  time: { minWidth: 102 },
  stackedTime: { width: '100%' },
  title: { flexGrow: 1, flexBasis: '50%' },
});

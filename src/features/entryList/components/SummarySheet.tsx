import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntrySummary } from '@/core/api/types';
import { ENTRY_STATUS_APPEARANCES } from '@/core/components/EntryStatusChip';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';
import { formatCount, formatRupees } from '@/shared/formatting/numbers';

import { CategoryChart } from './CategoryChart';
import { type EntryFilters, listShownStatuses } from '../entryFilters';

type Props = { summary: EntrySummary; onFilter: (filters: EntryFilters) => void; onClose: () => void };

/** Each club, category and status leads to its entries. */
export function SummarySheet({ summary, onFilter, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const undecidedClubs = summary.clubs
    .filter((club) => club.undecidedCount > 0)
    .sort((first, second) => second.undecidedCount - first.undecidedCount);
  // An organizer needs to see the categories without entries; a club does not.
  const categories = summary.categories.filter(
    (category) => summary.isOrganizer || category.confirmedCount + category.undecidedCount > 0,
  );
  const amounts = [
    ['collected', summary.collectedPaise],
    ['refundsDue', summary.refundDuePaise],
    ['refunded', summary.refundedPaise],
  ] as const;
  const showEntries = (filters: EntryFilters): void => {
    onClose();
    onFilter(filters);
  };

  return (
    <BottomSheet title={t('entryList.summary.title')} onClose={onClose}>
      <ScrollContent>
        <ListGroup>
          {listShownStatuses(summary).map((status) => (
            <ListRow
              key={status}
              icon={ENTRY_STATUS_APPEARANCES[status].icon}
              iconColor={ENTRY_STATUS_APPEARANCES[status].color}
              title={t(`common.entryStatus.${status}`)}
              accessory={
                <Typography weight="semibold">{formatCount(summary.countsByStatus[status])}</Typography>
              }
              hasChevron
              onPress={() => showEntries({ status })}
            />
          ))}
        </ListGroup>
        {amounts.some(([, amountPaise]) => amountPaise > 0) && (
          <TitledSection title={t('entryList.summary.fees')}>
            <ListGroup>
              {amounts.map(([name, amountPaise]) => (
                <ListRow
                  key={name}
                  title={t(`entryList.summary.${name}`)}
                  trailing={<Typography weight="semibold">{formatRupees(amountPaise)}</Typography>}
                />
              ))}
            </ListGroup>
          </TitledSection>
        )}
        {summary.isOrganizer && undecidedClubs.length > 0 && (
          <TitledSection title={t('entryList.summary.undecidedClubs')}>
            <ListGroup>
              {undecidedClubs.map((club) => (
                <ListRow
                  key={club.id}
                  title={club.name}
                  subtitle={t('entryList.summary.undecidedCount', { count: club.undecidedCount })}
                  onPress={() => showEntries({ clubId: club.id, status: 'pending_club' })}
                />
              ))}
            </ListGroup>
          </TitledSection>
        )}
        {summary.event.status !== 'cancelled' && categories.length > 0 && (
          <TitledSection title={t('entryList.summary.categories')}>
            <CategoryChart
              categories={categories}
              onSelect={(categoryCode) => showEntries({ categoryCode })}
            />
          </TitledSection>
        )}
      </ScrollContent>
    </BottomSheet>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFieldContext } from '@/core/forms/formContexts';
import { FormField } from '@/core/forms/FormField';
import { IconButton } from '@/shared/components/IconButton';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { buildInstant, formatTime, formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';

import { ScheduleItemSheet } from './ScheduleItemSheet';
import { getEventDay, type ScheduleItem } from '../eventFormValues';

const MAX_SCHEDULE_ITEM_COUNT = 100;

function compareItems(left: ScheduleItem, right: ScheduleItem): number {
  return left.dayOffset - right.dayOffset || left.time.localeCompare(right.time);
}

/** `startDate` is `''` until the organizer has chosen it. */
export function ScheduleField({ startDate }: { startDate: string }): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<ScheduleItem[]>();
  const items = field.state.value;
  const [editedItem, setEditedItem] = useState<ScheduleItem>();

  const openSheet = (item: ScheduleItem): void => {
    Keyboard.dismiss();
    setEditedItem(item);
  };
  const listOtherItems = (item: ScheduleItem): ScheduleItem[] =>
    items.filter((otherItem) => otherItem !== item);
  const formatStart = (item: ScheduleItem): string => {
    const day = startDate
      ? formatWeekdayDate(getEventDay(startDate, item.dayOffset))
      : t('eventEditor.schedule.dayNumber', { dayNumber: item.dayOffset + 1 });
    return `${day}, ${formatTime(buildInstant(getAssociationDate(), item.time))}`;
  };

  return (
    <FormField
      label={t('eventEditor.fields.schedule')}
      isOptional
      hint={t(startDate ? 'eventEditor.schedule.hint' : 'eventEditor.schedule.needsStartDate')}
    >
      <ListGroup>
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={item.title}
            subtitle={formatStart(item)}
            onPress={startDate ? () => openSheet(item) : undefined}
            action={
              <IconButton
                icon={X}
                color="secondaryText"
                label={t('eventEditor.form.removeItem', { name: item.title })}
                onPress={() => field.handleChange(listOtherItems(item))}
              />
            }
          />
        ))}
        {items.length < MAX_SCHEDULE_ITEM_COUNT && (
          <ListRow
            icon={Plus}
            title={t('eventEditor.schedule.add')}
            titleColor="accent"
            hasChevron={false}
            disabled={!startDate}
            onPress={() => openSheet({ dayOffset: 0, time: '09:00', ...items.at(-1), title: '' })}
          />
        )}
      </ListGroup>
      {editedItem && (
        <ScheduleItemSheet
          item={editedItem}
          startDate={startDate}
          onSave={(item) => field.handleChange([...listOtherItems(editedItem), item].sort(compareItems))}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </FormField>
  );
}

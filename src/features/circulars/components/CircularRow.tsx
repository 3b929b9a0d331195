import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Circular } from '@/core/api/types';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';
import { joinDetails, preventLineBreaks } from '@/shared/formatting/text';

import { CIRCULAR_APPEARANCES, formatAudience } from '../circularAppearance';

export function CircularRow({ circular }: { circular: Circular }): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = CIRCULAR_APPEARANCES[circular.circularType];
  const attachmentCount = circular.attachments.length;

  return (
    <ListRow
      leading={<IconTile icon={icon} color={circular.retractedAt ? 'secondaryText' : color} />}
      title={circular.title}
      subtitle={joinDetails([
        formatAudience(circular),
        preventLineBreaks(formatShortDate(getAssociationDate(circular.publishedAt))),
        attachmentCount > 0 && preventLineBreaks(t('circulars.attachmentCount', { count: attachmentCount })),
      ])}
      hasChevron={false}
      onPress={() => router.push(`/circulars/${circular.id}`)}
    >
      {circular.retractedAt ? (
        <ChipRow>
          <StatusChip icon={Undo2} color="danger" label={t('circulars.retracted')} />
        </ChipRow>
      ) : null}
    </ListRow>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportedRow } from '@/core/api/types';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StatusChip } from '@/shared/components/StatusChip';
import { formatFullDate } from '@/shared/formatting/dates';
import { joinDetails, preventLineBreaks } from '@/shared/formatting/text';

const SPACED_NUMBER_PATTERN = /\d+ \d+/g;

type Props = { rows: ImportedRow[]; onClose: () => void };

export function FirstRowsSheet({ rows, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheet title={t('imports.firstRows.title')} onClose={onClose}>
      <ScrollContent>
        <ListGroup>
          {rows.map(({ rowNumber, name, dob, details }, index) => (
            <ListRow
              key={index}
              leading={<StatusChip label={t('imports.row', { rowNumber })} />}
              title={name}
              subtitle={joinDetails([dob && formatFullDate(dob), ...details]).replace(
                SPACED_NUMBER_PATTERN,
                preventLineBreaks,
              )}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </BottomSheet>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/core/api/types';
import { getServices } from '@/core/device/services';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { buildFileName } from '@/shared/formatting/text';

import { buildCountOptions } from '../formatting';

// A longer list is corrected in its export, on a computer.
const MAX_SHOWN_ROW_COUNT = 100;

export function RowErrorsSection({
  result: { errors, errorsCsv },
}: {
  result: ImportResult;
}): ReactElement | null {
  const { t } = useTranslation();
  const { mutate: shareErrors } = useMutation({
    mutationFn: (csv: string) =>
      getServices().fileService.shareCsv({
        bytes: new TextEncoder().encode(csv),
        fileName: buildFileName(t('imports.errors.title'), 'csv'),
      }),
  });
  if (!errorsCsv) return null;

  return (
    <TitledSection
      title={t('imports.errors.title')}
      action={{
        label: t('imports.errors.export', buildCountOptions(errors.length)),
        onPress: () => shareErrors(errorsCsv),
      }}
    >
      <ListGroup>
        {errors.slice(0, MAX_SHOWN_ROW_COUNT).map(({ rowNumber, name, message }, index) => (
          <ListRow
            key={index}
            leading={<StatusChip color="danger" label={t('imports.row', { rowNumber })} />}
            title={name || t('imports.errors.unnamed')}
            subtitle={message}
          />
        ))}
      </ListGroup>
      {errors.length > MAX_SHOWN_ROW_COUNT && (
        <Typography variant="small" color="secondaryText" align="center">
          {t('imports.errors.more', buildCountOptions(errors.length - MAX_SHOWN_ROW_COUNT))}
        </Typography>
      )}
    </TitledSection>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuerySectionContent } from '@/core/components/QueryContent';
import { Button } from '@/shared/components/Button';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { formatDateTime } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

import { UndoSheet } from './UndoSheet';
import { useSkaterImportsQuery } from '../api';
import { buildCountOptions } from '../formatting';

export function PastImportsSection(): ReactElement {
  const { t } = useTranslation();
  const query = useSkaterImportsQuery();
  const [importIdToUndo, setImportIdToUndo] = useState<string>();
  const closeSheet = (): void => setImportIdToUndo(undefined);

  return (
    <>
      <QuerySectionContent query={query} placeholder="rows">
        {(imports) =>
          imports.length > 0 && (
            <TitledSection title={t('imports.past.title')}>
              <ListGroup>
                {imports.map(({ id, skaterCount, undoableCount, importerName, createdAt }) => (
                  <ListRow
                    key={id}
                    title={t('imports.past.skaterCount', buildCountOptions(skaterCount))}
                    subtitle={joinDetails([formatDateTime(createdAt), importerName])}
                    action={
                      undoableCount > 0 && (
                        <Button
                          variant="link"
                          isCompact
                          label={t('imports.past.undo', buildCountOptions(undoableCount))}
                          requiresConnection
                          onPress={() => setImportIdToUndo(id)}
                        />
                      )
                    }
                  />
                ))}
              </ListGroup>
              {query.hasNextPage && (
                <Button
                  variant="link"
                  label={t('imports.past.more')}
                  isLoading={query.isFetchingNextPage}
                  onPress={() => void query.fetchNextPage()}
                />
              )}
            </TitledSection>
          )
        }
      </QuerySectionContent>
      {importIdToUndo && <UndoSheet importId={importIdToUndo} onUndone={closeSheet} onClose={closeSheet} />}
    </>
  );
}

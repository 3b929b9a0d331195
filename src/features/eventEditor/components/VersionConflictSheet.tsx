import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';

import { type EventFieldName, type EventFormValues, listChangedFields } from '../eventFormValues';

type Props = {
  baseValues: EventFormValues;
  localValues: EventFormValues;
  latestValues: EventFormValues;
  /** Receives the fields that only the other edit changed. */
  onMerge: (fieldNames: EventFieldName[]) => void;
  onClose: () => void;
};

export function VersionConflictSheet({
  baseValues,
  localValues,
  latestValues,
  onMerge,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const localChanges = listChangedFields(localValues, baseValues);
  const differences = listChangedFields(latestValues, localValues);
  const remoteChanges = listChangedFields(latestValues, baseValues).filter((name) =>
    differences.includes(name),
  );

  return (
    <ConfirmationSheet
      title={t('eventEditor.conflict.title')}
      message={t('eventEditor.conflict.message')}
      confirmLabel={t('eventEditor.conflict.action')}
      onConfirm={() => onMerge(remoteChanges.filter((name) => !localChanges.includes(name)))}
      onClose={onClose}
    >
      <ListGroup>
        {remoteChanges.map((name) => {
          const isConflict = localChanges.includes(name);
          return (
            <ListRow
              key={name}
              icon={isConflict ? TriangleAlert : Download}
              iconColor={isConflict ? 'warning' : 'secondaryText'}
              title={t(`eventEditor.fields.${name}`)}
              subtitle={t(
                isConflict ? 'eventEditor.conflict.keepsLocal' : 'eventEditor.conflict.takesRemote',
              )}
            />
          );
        })}
      </ListGroup>
    </ConfirmationSheet>
  );
}

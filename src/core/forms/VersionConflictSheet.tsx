import type { AnyFormApi } from '@tanstack/react-form';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { showToast } from '@/shared/state/toastStore';

import { useFormContext } from './formContexts';
import type { VersionConflict } from './useVersionedUpdate';

type Props<Values, FieldName> = VersionConflict<Values> & {
  title: string;
  listChangedFields: (values: Values, baseValues: Values) => FieldName[];
  getFieldLabel: (name: FieldName) => string;
};

/** Offers to add the fields that only another edit changed to the form. Use it inside `form.AppForm`. */
export function VersionConflictSheet<Values, FieldName extends keyof Values & string>(
  props: Props<Values, FieldName>,
): ReactElement {
  const { title, baseValues, latestValues, listChangedFields, getFieldLabel, onMerged, onClose } = props;
  const { t } = useTranslation();
  const form: AnyFormApi = useFormContext();
  const localValues = form.state.values as Values;
  const localChanges = listChangedFields(localValues, baseValues);
  const differences = listChangedFields(latestValues, localValues);
  const remoteChanges = listChangedFields(latestValues, baseValues).filter((name) =>
    differences.includes(name),
  );

  const mergeFields = (): void => {
    for (const name of remoteChanges) {
      if (!localChanges.includes(name)) form.setFieldValue(name, latestValues[name]);
    }
    form.setErrorMap({ onServer: undefined });
    onMerged();
    showToast(t('common.form.conflict.done'));
  };

  return (
    <ConfirmationSheet
      title={title}
      message={t('common.form.conflict.message')}
      confirmLabel={t('common.form.conflict.action')}
      onConfirm={mergeFields}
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
              title={getFieldLabel(name)}
              subtitle={t(
                isConflict ? 'common.form.conflict.keepsLocal' : 'common.form.conflict.takesRemote',
              )}
            />
          );
        })}
      </ListGroup>
    </ConfirmationSheet>
  );
}

import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { District } from '@/core/api/types';
import { RecordSheet } from '@/core/components/RecordSheet';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { formatDistrictName } from '@/shared/formatting/text';
import { showToast } from '@/shared/state/toastStore';

import { updateDistrict } from '../api';

/** Deactivates an active district or reactivates an inactive one, after a confirmation. */
export function DistrictActivation({ district }: { district: District }): ReactElement {
  const { t } = useTranslation();
  const [sheetAction, setSheetAction] = useState<'deactivate' | 'reactivate'>();
  const closeSheet = (): void => setSheetAction(undefined);
  const availableAction = district.active ? 'deactivate' : 'reactivate';
  const textKey = `districts.${sheetAction ?? availableAction}` as const;
  const name = formatDistrictName(district.name, district.kannadaName);
  const mutation = useMutation({
    mutationFn: () => updateDistrict(district.id, { active: sheetAction === 'reactivate' }),
    meta: INLINE_ERROR,
    onSuccess: () => {
      closeSheet();
      showToast(t(`${textKey}.done`, { name }));
    },
  });

  return (
    <>
      {!district.active && (
        <InlineAlert
          tone="warning"
          icon={Ban}
          title={t('districts.inactive')}
          message={t('districts.inactiveMessage')}
        />
      )}
      <Button
        variant={district.active ? 'danger' : 'secondary'}
        label={t(`districts.${availableAction}.action`)}
        requiresConnection
        onPress={() => setSheetAction(availableAction)}
      />
      {sheetAction && (
        <RecordSheet
          record={sheetAction === availableAction ? district : undefined}
          notice={{ title: name }}
          onClose={closeSheet}
        >
          {() => (
            <ConfirmationSheet
              title={t(`${textKey}.title`, { name })}
              message={t(`${textKey}.message`)}
              confirmLabel={t(`${textKey}.confirm`)}
              isDestructive={sheetAction === 'deactivate'}
              mutation={mutation}
              onConfirm={() => mutation.mutate()}
              onClose={closeSheet}
            />
          )}
        </RecordSheet>
      )}
    </>
  );
}

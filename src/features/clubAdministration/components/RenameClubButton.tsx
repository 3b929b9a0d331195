import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/core/api/types';
import { useRecordUpdate } from '@/core/api/useRecordUpdate';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { validateName } from '@/core/forms/validators';
import { updateClub } from '@/features/clubs';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { IconButton } from '@/shared/components/IconButton';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { showToast } from '@/shared/state/toastStore';

export function RenameClubButton({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('clubAdministration.rename.action')}
        requiresConnection
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RenameClubSheet club={club} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function RenameClubSheet({ club, onClose }: { club: Club; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState({ name: club.name });
  const onSubmit = useFormSubmission({
    mutationFn: useRecordUpdate(defaultValues, (changes) => updateClub(club.id, changes)),
    onSuccess: () => {
      onClose();
      showToast(t('clubAdministration.rename.done'));
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return (
    <BottomSheet title={t('clubAdministration.rename.action')} onClose={onClose}>
      <ScrollContent>
        <form.AppField name="name" validators={{ onDynamic: validateName }}>
          {(field) => (
            <field.FormTextInput
              label={t('directory.registration.name')}
              hint={t('clubAdministration.rename.hint')}
              autoCapitalize="words"
              autoFocus
              enterKeyHint="done"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('common.save')} hasErrorSummary={false} />
      </form.AppForm>
    </BottomSheet>
  );
}

import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkaterDetail } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatContact } from '@/shared/formatting/text';
import { showToast } from '@/shared/state/toastStore';

import { PARENT_FIELDS, ParentFields } from './ParentFields';
import { correctClaimContact } from '../api';

type Props = { skaterId: string; parent: SkaterDetail['owner'] };

/** Tells staff that no parent has claimed the skater, and lets those of its club correct the contact. */
export function UnclaimedSection({
  skaterId,
  parent,
  canCorrect,
}: Props & { canCorrect: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasContact = Boolean(parent.phone ?? parent.email);

  return (
    <>
      <InlineAlert
        tone="warning"
        icon={Hourglass}
        title={t('claims.unclaimed.label')}
        message={t(hasContact ? 'claims.unclaimed.message' : 'claims.unclaimed.detachedMessage')}
      />
      {canCorrect && (
        <Button
          variant="secondary"
          isCompact
          requiresConnection
          label={t('claims.unclaimed.correct')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ContactSheet skaterId={skaterId} parent={parent} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function ContactSheet({ skaterId, parent, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState({
    contact: formatContact(parent.phone ?? parent.email ?? ''),
    parentName: parent.name ?? '',
  });
  const onSubmit = useFormSubmission({
    mutationFn: ({ contact, parentName }: typeof defaultValues) =>
      correctClaimContact(skaterId, { contact, parentName: parentName.trim() || null }),
    onSuccess: () => {
      onClose();
      showToast(t('common.saved'));
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return (
    <BottomSheet title={t('claims.unclaimed.correct')} onClose={onClose}>
      <ScrollContent>
        <ParentFields form={form} fields={PARENT_FIELDS} />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('common.save')} hasErrorSummary={false} />
      </form.AppForm>
    </BottomSheet>
  );
}

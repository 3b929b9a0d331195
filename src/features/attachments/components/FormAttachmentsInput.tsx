import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Attachment } from '@/core/api/types';
import type { PickedFile } from '@/core/device/services';
import { usePickerDraft } from '@/core/drafts/usePickerDraft';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormField, type FormFieldProps } from '@/core/forms/FormField';
import { i18n } from '@/core/i18n/i18n';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { IconButton } from '@/shared/components/IconButton';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { showToast } from '@/shared/state/toastStore';
import { spacingScale } from '@/shared/theme';

import { AddAttachmentSheet } from './AddAttachmentSheet';
import { AttachmentRow } from './AttachmentRow';
import { TitleForm } from './TitleForm';
import { PAGE_LIMITS } from '../fileLimits';

const MAX_ATTACHMENT_COUNT = 10;

/** The field's value is an `Attachment[]`, which `buildAttachmentInputs` converts. Use it inside `form.AppField`. */
export function FormAttachmentsInput({ label }: Pick<FormFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<Attachment[]>();
  const [addSheet, setAddSheet] = useState<{ recoveredImage?: PickedFile }>();
  const [renamedAttachment, setRenamedAttachment] = useState<Attachment>();
  const launchPicker = usePickerDraft({
    imageLimits: PAGE_LIMITS,
    onRestore: (recoveredImage) =>
      recoveredImage ? setAddSheet({ recoveredImage }) : showToast(t('attachments.formRestored')),
  });
  const attachments = field.state.value;
  const listOtherAttachments = ({ source }: Attachment): Attachment[] =>
    attachments.filter((attachment) => attachment.source !== source);

  const renameAttachment = (name: string): void => {
    field.handleChange(
      attachments.map((attachment) =>
        attachment.source === renamedAttachment?.source ? { ...attachment, name } : attachment,
      ),
    );
    setRenamedAttachment(undefined);
  };

  return (
    <FormField label={label} isOptional hint={t('attachments.limits', { maxCount: MAX_ATTACHMENT_COUNT })}>
      <ListGroup>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.source}
            attachment={attachment}
            accessibilityHint={t('attachments.rename')}
            onPress={() => setRenamedAttachment(attachment)}
            action={
              <View style={styles.removeButton}>
                <IconButton
                  icon={X}
                  color="secondaryText"
                  label={t('attachments.remove', { name: attachment.name })}
                  onPress={() => field.handleChange(listOtherAttachments(attachment))}
                />
              </View>
            }
          />
        ))}
        {attachments.length < MAX_ATTACHMENT_COUNT && (
          <ListRow
            icon={Paperclip}
            title={t('attachments.add')}
            titleColor="accent"
            hasChevron={false}
            onPress={() => {
              Keyboard.dismiss();
              setAddSheet({});
            }}
          />
        )}
      </ListGroup>
      {addSheet && (
        <AddAttachmentSheet
          imageTitle={buildImageTitle(attachments)}
          recoveredImage={addSheet.recoveredImage}
          launchPicker={launchPicker}
          onAdd={(attachment) => {
            field.handleChange([...listOtherAttachments(attachment), attachment]);
            setAddSheet(undefined);
          }}
          onClose={() => setAddSheet(undefined)}
        />
      )}
      {renamedAttachment && (
        <BottomSheet title={t('attachments.rename')} onClose={() => setRenamedAttachment(undefined)}>
          <TitleForm
            initialTitle={renamedAttachment.name}
            submitLabel={t('common.done')}
            onSubmit={renameAttachment}
          />
        </BottomSheet>
      )}
    </FormField>
  );
}

/** `Page 1`, `Page 2` and so on: the first title that none of `attachments` has. */
function buildImageTitle(attachments: Attachment[]): string {
  for (let pageNumber = 1; ; pageNumber += 1) {
    const name = i18n.t('attachments.pageName', { pageNumber });
    if (!attachments.some((attachment) => attachment.name === name)) return name;
  }
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacingScale.md },
});

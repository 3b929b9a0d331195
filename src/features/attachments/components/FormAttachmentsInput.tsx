import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Attachment } from '@/core/api/types';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormField, type FormFieldProps } from '@/core/forms/FormField';
import { i18n } from '@/core/i18n/i18n';
import { IconButton } from '@/shared/components/IconButton';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { spacingScale } from '@/shared/theme';

import { AddAttachmentSheet } from './AddAttachmentSheet';
import { AttachmentRow } from './AttachmentRow';

const MAX_ATTACHMENT_COUNT = 10;

/** The field's value is an `Attachment[]`; a request takes each one's `source`. Use it inside `form.AppField`. */
export function FormAttachmentsInput({ label }: Pick<FormFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<Attachment[]>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attachments = field.state.value;
  const listOtherAttachments = ({ source }: Attachment): Attachment[] =>
    attachments.filter((attachment) => attachment.source !== source);

  return (
    <FormField label={label} isOptional hint={t('attachments.limits', { maxCount: MAX_ATTACHMENT_COUNT })}>
      <ListGroup>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.source}
            attachment={attachment}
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
              setIsSheetOpen(true);
            }}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <AddAttachmentSheet
          imageName={buildImageName(attachments)}
          onAdd={(attachment) => {
            field.handleChange([...listOtherAttachments(attachment), attachment]);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FormField>
  );
}

/** `Page 1`, `Page 2` and so on: the first name that none of `attachments` has. */
function buildImageName(attachments: Attachment[]): string {
  for (let pageNumber = 1; ; pageNumber += 1) {
    const name = i18n.t('attachments.pageName', { pageNumber });
    if (!attachments.some((attachment) => attachment.name === name)) return name;
  }
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacingScale.md },
});

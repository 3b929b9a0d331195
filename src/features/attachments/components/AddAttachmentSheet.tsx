import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/BottomSheet';

import { AttachmentSourceList } from './AttachmentSourceList';
import { LinkForm } from './LinkForm';
import type { UploadOptions } from '../hooks/useAttachmentUpload';

type Props = UploadOptions & {
  /** The suggested title of a photographed or chosen picture. */
  imageTitle: string;
  onClose: () => void;
};

/** Stays open until the upload ends, so that the form cannot be submitted without the file. */
export function AddAttachmentSheet({ onClose, ...listProps }: Props): ReactElement {
  const { t } = useTranslation();
  const [isLinkFormOpen, setIsLinkFormOpen] = useState(false);

  return (
    <BottomSheet title={t(isLinkFormOpen ? 'attachments.source.link' : 'attachments.add')} onClose={onClose}>
      {isLinkFormOpen ? (
        <LinkForm onAdd={listProps.onAdd} />
      ) : (
        <AttachmentSourceList {...listProps} onSelectLink={() => setIsLinkFormOpen(true)} />
      )}
    </BottomSheet>
  );
}

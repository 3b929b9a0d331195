import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/core/api/types';
import { BottomSheet } from '@/shared/components/BottomSheet';

import { AttachmentSourceList } from './AttachmentSourceList';
import { LinkForm } from './LinkForm';

type Props = {
  /** The name for a photographed or chosen picture. */
  imageName: string;
  onAdd: (attachment: Attachment) => void;
  onClose: () => void;
};

/** Stays open until the upload ends, so that the form cannot be submitted without the file. */
export function AddAttachmentSheet({ imageName, onAdd, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isLinkFormOpen, setIsLinkFormOpen] = useState(false);

  return (
    <BottomSheet title={t(isLinkFormOpen ? 'attachments.source.link' : 'attachments.add')} onClose={onClose}>
      {isLinkFormOpen ? (
        <LinkForm onAdd={onAdd} />
      ) : (
        <AttachmentSourceList
          imageName={imageName}
          onAdd={onAdd}
          onSelectLink={() => setIsLinkFormOpen(true)}
        />
      )}
    </BottomSheet>
  );
}

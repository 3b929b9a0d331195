import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/core/api/types';
import { BottomSheet } from '@/shared/components/BottomSheet';

import { AttachmentSourceList } from './AttachmentSourceList';
import { LinkForm } from './LinkForm';

type Props = {
  /** Names the next picture. */
  pageNumber: number;
  onAdd: (attachment: Attachment) => void;
  onClose: () => void;
};

/** Stays open until the upload ends, so that the form cannot be submitted without the file. */
export function AddAttachmentSheet({ pageNumber, onAdd, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isLinkFormOpen, setIsLinkFormOpen] = useState(false);

  return (
    <BottomSheet title={t('attachments.add')} onClose={onClose}>
      {isLinkFormOpen ? (
        <LinkForm onAdd={onAdd} />
      ) : (
        <AttachmentSourceList
          pageNumber={pageNumber}
          onAdd={onAdd}
          onSelectLink={() => setIsLinkFormOpen(true)}
        />
      )}
    </BottomSheet>
  );
}

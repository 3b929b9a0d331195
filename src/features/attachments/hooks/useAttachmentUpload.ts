import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Attachment } from '@/core/api/types';
import { getServices, type PickedFile, type PickResult } from '@/core/device/services';
import type { PickerLauncher } from '@/core/drafts/usePickerDraft';

import { type NewFile, uploadFile } from '../api';
import { MAX_BYTE_COUNT, PAGE_LIMITS } from '../fileLimits';

type FileSource = 'pdf' | 'camera' | 'library';
type PickFailure = 'permission_denied' | 'too_large' | 'unreadable';

export type UploadOptions = {
  /** A picture that was picked before Android ended the app. */
  recoveredImage: PickedFile | undefined;
  launchPicker: PickerLauncher;
  /** Not called after unmount, so closing the sheet abandons the upload. */
  onAdd: (attachment: Attachment) => void;
};

type AttachmentUpload = {
  pickFile: (source: FileSource) => Promise<void>;
  pickFailure: PickFailure | undefined;
  /** The picked file, until `startUpload` gets it with a title. */
  untitledFile: Omit<NewFile, 'title'> | undefined;
  startUpload: (file: NewFile) => void;
  uploadingFile: NewFile | undefined;
  uploadError: Error | null;
  retryUpload: () => Promise<void>;
};

function openSystemPicker(source: FileSource): Promise<PickResult> {
  const { fileService } = getServices();
  if (source === 'pdf') return fileService.pickPdf({ maxByteCount: MAX_BYTE_COUNT });
  return fileService.pickCompressedImage({ source, ...PAGE_LIMITS });
}

export function useAttachmentUpload({
  recoveredImage,
  launchPicker,
  onAdd,
}: UploadOptions): AttachmentUpload {
  const [pickFailure, setPickFailure] = useState<PickFailure>();
  const [untitledFile, setUntitledFile] = useState<AttachmentUpload['untitledFile']>(
    recoveredImage && { type: 'image', bytes: recoveredImage.bytes },
  );
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: uploadFile,
    meta: INLINE_ERROR,
  });

  const pickFile = async (source: FileSource): Promise<void> => {
    reset();
    setPickFailure(undefined);
    const result = await launchPicker(() => openSystemPicker(source)).catch(() => ({
      status: 'unreadable' as const,
    }));
    if (result.status === 'picked') {
      setUntitledFile({ type: source === 'pdf' ? 'pdf' : 'image', bytes: result.file.bytes });
    } else if (result.status !== 'cancelled') {
      setPickFailure(result.status);
    }
  };

  const startUpload = (file: NewFile): void => {
    setUntitledFile(undefined);
    mutate(file, { onSuccess: (attachment) => onAdd({ ...attachment, name: file.title }) });
  };

  return {
    pickFile,
    pickFailure,
    untitledFile,
    startUpload,
    uploadingFile: isPending ? variables : undefined,
    uploadError: error,
    retryUpload: async () => variables && startUpload(variables),
  };
}

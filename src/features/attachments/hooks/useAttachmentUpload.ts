import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Attachment } from '@/core/api/types';
import { getServices, type PickedFile, type PickResult } from '@/core/device/services';

import { uploadFile } from '../api';

const MAX_BYTE_COUNT = 10 * 1024 * 1024;
// The size at which the server stores a page.
const MAX_PAGE_EDGE_PIXELS = 2600;

type FileSource = 'pdf' | 'camera' | 'library';
type PickFailure = 'permission_denied' | 'too_large' | 'unreadable';

type AttachmentUpload = {
  pickAndUpload: (source: FileSource) => Promise<void>;
  pickFailure: PickFailure | undefined;
  uploadingFile: PickedFile | undefined;
  uploadError: Error | null;
  retryUpload: () => Promise<void>;
};

function pickFile(source: FileSource): Promise<PickResult> {
  const { fileService } = getServices();
  if (source === 'pdf') return fileService.pickPdf({ maxByteCount: MAX_BYTE_COUNT });
  return fileService.pickCompressedImage({
    source,
    maxEdgePixels: MAX_PAGE_EDGE_PIXELS,
    maxByteCount: MAX_BYTE_COUNT,
  });
}

/** `onUploaded` is not called after unmount, so closing the sheet abandons the upload. */
export function useAttachmentUpload(
  imageName: string,
  onUploaded: (attachment: Attachment) => void,
): AttachmentUpload {
  const [pickFailure, setPickFailure] = useState<PickFailure>();
  const {
    mutate,
    reset,
    variables: file,
    isPending,
    error,
  } = useMutation({ mutationFn: uploadFile, meta: INLINE_ERROR });

  const pickAndUpload = async (source: FileSource): Promise<void> => {
    reset();
    setPickFailure(undefined);
    const result = await pickFile(source).catch(() => ({ status: 'unreadable' as const }));
    if (result.status === 'picked') {
      const name = source === 'pdf' ? result.file.name : imageName;
      mutate({ ...result.file, name }, { onSuccess: onUploaded });
    } else if (result.status !== 'cancelled') {
      setPickFailure(result.status);
    }
  };

  return {
    pickAndUpload,
    pickFailure,
    uploadingFile: isPending ? file : undefined,
    uploadError: error,
    retryUpload: async () => file && mutate(file, { onSuccess: onUploaded }),
  };
}

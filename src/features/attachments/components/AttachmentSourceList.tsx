import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ApiError } from '@/core/api/ApiError';
import { RetryAlert } from '@/core/components/QueryContent';
import { getServices } from '@/core/device/services';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { colorTokens } from '@/shared/theme';

import { formatFileSize } from '../formatFileSize';
import { TitleForm } from './TitleForm';
import { type UploadOptions, useAttachmentUpload } from '../hooks/useAttachmentUpload';

const FILE_SOURCES = [
  { source: 'pdf', icon: FileText },
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Image },
] as const;

type Props = UploadOptions & { imageTitle: string; onSelectLink: () => void };

export function AttachmentSourceList({ imageTitle, onSelectLink, ...uploadOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const { pickFile, pickFailure, untitledFile, startUpload, uploadingFile, uploadError, retryUpload } =
    useAttachmentUpload(uploadOptions);
  const isFileRefused = uploadError instanceof ApiError && uploadError.status === 400;

  if (untitledFile) {
    return (
      <TitleForm
        initialTitle={untitledFile.type === 'image' ? imageTitle : ''}
        submitLabel={t('attachments.attach')}
        onSubmit={(title) => startUpload({ ...untitledFile, title })}
      />
    );
  }

  if (uploadingFile) {
    const uploadLabel = t('attachments.uploading', { size: formatFileSize(uploadingFile.bytes.length) });
    return (
      <ScrollContent>
        <ListGroup>
          <ListRow
            leading={<ActivityIndicator aria-label={uploadLabel} color={colorTokens.accent} />}
            title={uploadingFile.title}
            subtitle={uploadLabel}
          />
        </ListGroup>
      </ScrollContent>
    );
  }

  return (
    <ScrollContent>
      {uploadError &&
        (isFileRefused ? (
          <InlineAlert message={uploadError.message} />
        ) : (
          <RetryAlert error={uploadError} onRetry={retryUpload} />
        ))}
      {pickFailure && (
        <InlineAlert
          message={t(`attachments.pickFailure.${pickFailure}`)}
          action={
            pickFailure === 'permission_denied'
              ? { label: t('common.openSettings'), onPress: () => void getServices().openSystemSettings() }
              : undefined
          }
        />
      )}
      <ListGroup>
        {FILE_SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`attachments.source.${source}`)}
            requiresConnection
            onPress={() => void pickFile(source)}
          />
        ))}
        <ListRow icon={Link} title={t('attachments.source.link')} onPress={onSelectLink} />
      </ListGroup>
    </ScrollContent>
  );
}

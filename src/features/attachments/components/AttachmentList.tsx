import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getErrorMessage } from '@/core/api/queryClient';
import type { Attachment } from '@/core/api/types';
import { openExternalUrl } from '@/core/device/openExternalUrl';
import { ListGroup } from '@/shared/components/ListGroup';
import { Typography } from '@/shared/components/Typography';
import { useIsOffline } from '@/shared/state/connectionStore';
import { showToast } from '@/shared/state/toastStore';
import { colorTokens } from '@/shared/theme';

import { AttachmentRow } from './AttachmentRow';

type Props = {
  attachments: Attachment[];
  /** Requests the record again, because the signed URL of a file expires. Omit it for an unsaved record. */
  refetchAttachments?: () => Promise<Attachment[] | undefined>;
};

export function AttachmentList({ attachments, refetchAttachments }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [openingSource, setOpeningSource] = useState<string>();

  const openAttachment = async ({ source, type }: Attachment): Promise<void> => {
    setOpeningSource(source);
    try {
      const currentAttachments =
        type !== 'link' && refetchAttachments ? await refetchAttachments() : attachments;
      const url = currentAttachments?.find((attachment) => attachment.source === source)?.url;
      if (url) await openExternalUrl(url);
      else showToast(t('attachments.unavailable'), 'danger');
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
    setOpeningSource(undefined);
  };

  return (
    <>
      <ListGroup>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.source}
            attachment={attachment}
            disabled={isOffline || openingSource === attachment.source}
            accessory={
              openingSource === attachment.source && (
                <ActivityIndicator aria-label={t('common.loading')} color={colorTokens.accent} />
              )
            }
            onPress={() => void openAttachment(attachment)}
          />
        ))}
      </ListGroup>
      {isOffline && (
        <Typography variant="small" color="secondaryText">
          {t('attachments.offline')}
        </Typography>
      )}
    </>
  );
}

import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/core/api/types';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { joinDetails } from '@/shared/formatting/text';

import { formatFileSize } from '../formatFileSize';
import { parseLink } from '../parseLink';

const APPEARANCES = {
  pdf: { icon: FileText, color: 'accent' },
  image: { icon: Image, color: 'violet' },
  link: { icon: Link, color: 'blue' },
} as const;

type Props = Omit<ComponentProps<typeof ListRow>, 'title'> & { attachment: Attachment };

export function AttachmentRow({ attachment, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, type, byteCount, url } = attachment;
  // A title can say anything, so a link also shows where it leads.
  const hostname = type === 'link' && parseLink(url)?.name;

  return (
    <ListRow
      leading={<IconTile {...APPEARANCES[type]} size={40} />}
      title={name}
      subtitle={joinDetails([
        t(`attachments.type.${type}`),
        byteCount !== null && formatFileSize(byteCount),
        hostname !== name && hostname,
      ])}
      {...rowProps}
    />
  );
}

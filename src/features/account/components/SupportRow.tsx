import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { openExternalUrl } from '@/core/device/openExternalUrl';
import { ListRow } from '@/shared/components/ListRow';

import { buildSupportUrl } from '../buildSupportUrl';

type Props = { title: string; supportContact: string };

export function SupportRow({ title, supportContact }: Props): ReactElement {
  const url = buildSupportUrl(supportContact);

  return (
    <ListRow
      icon={LifeBuoy}
      title={title}
      subtitle={supportContact}
      onPress={url ? () => void openExternalUrl(url) : undefined}
    />
  );
}

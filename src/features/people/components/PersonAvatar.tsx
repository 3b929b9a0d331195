import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { Avatar } from '@/shared/components/Avatar';
import { IconTile } from '@/shared/components/IconTile';

export function PersonAvatar({ name, size = 40 }: { name: string | null; size?: number }): ReactElement {
  return name ? (
    <Avatar name={name} size={size} />
  ) : (
    <IconTile icon={UserRound} color="secondaryText" size={size} isRound />
  );
}

import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { IconButton } from '@/shared/components/IconButton';

type Props = { label: string; shareFile: () => Promise<void> };

/** The title bar's action that downloads a file and opens the share sheet. */
export function ExportButton({ label, shareFile }: Props): ReactElement {
  const { mutate, isPending } = useMutation({ mutationFn: shareFile });
  return (
    <IconButton
      icon={Share}
      label={label}
      requiresConnection
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}

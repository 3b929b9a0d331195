import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater } from '@/core/api/types';
import { DeleteSkaterSheet } from '@/features/skaters';
import { Button } from '@/shared/components/Button';
import { navigateBack } from '@/shared/navigation';

export function DeleteSkaterButton({ skater }: { skater: Skater }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="danger"
        icon={Trash2}
        requiresConnection
        label={t('skaters.deletion.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeleteSkaterSheet skater={skater} onClose={() => setIsSheetOpen(false)} onDeleted={navigateBack} />
      )}
    </>
  );
}

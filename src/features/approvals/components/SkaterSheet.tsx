import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';

type Props = {
  name: string;
  /** `null` when the user may not open the profile. */
  skaterId: string | null;
  hasDuplicate: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** The details of a queue's row, with the way to the skater's profile. */
export function SkaterSheet({ name, skaterId, hasDuplicate, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();

  const openProfile = (): void => {
    onClose();
    router.push(`/skaters/${skaterId}`);
  };

  return (
    <BottomSheet title={name} onClose={onClose}>
      <ScrollContent>
        {hasDuplicate && (
          <InlineAlert
            tone="warning"
            icon={TriangleAlert}
            title={t('approvals.duplicate.title')}
            message={t('approvals.duplicate.message')}
          />
        )}
        {children}
        {skaterId === null ? (
          <InlineAlert tone="warning" message={t('approvals.details.formerMember')} />
        ) : (
          <Button variant="secondary" label={t('approvals.details.openProfile')} onPress={openProfile} />
        )}
      </ScrollContent>
    </BottomSheet>
  );
}

import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/shared/components/IconText';

export function UnclaimedLabel({ hasContact = true }: { hasContact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return hasContact ? (
    <IconText icon={Hourglass} text={t('claims.unclaimed.label')} />
  ) : (
    <IconText icon={Hourglass} color="warning" text={t('claims.unclaimed.detachedLabel')} />
  );
}

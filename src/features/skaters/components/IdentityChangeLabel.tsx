import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/shared/components/IconText';

export function IdentityChangeLabel(): ReactElement {
  const { t } = useTranslation();
  return <IconText icon={TriangleAlert} color="warning" text={t('skaters.history.mark')} />;
}

import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EntryDetail } from '@/core/api/types';
import { ENTRY_STATUS_APPEARANCES } from '@/core/components/EntryStatusChip';
import { Card } from '@/shared/components/Card';
import { TitledSection } from '@/shared/components/SectionHeading';
import { type ColorToken, spacingScale } from '@/shared/theme';

import { buildProgressSteps, type ProgressStep } from '../progressSteps';
import { StepRow } from './StepRow';

const STEP_APPEARANCES: Record<ProgressStep['type'], { icon: LucideIcon; color?: ColorToken }> = {
  ...ENTRY_STATUS_APPEARANCES,
  completed: { icon: Check, color: 'success' },
  payment: { icon: Wallet },
  approval: { icon: Users },
  check_in: { icon: Flag },
  refund: { icon: IndianRupee },
};

export function EntryProgress({ entry }: { entry: EntryDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledSection title={t('entries.progress.title')}>
      <Card style={styles.card}>
        {buildProgressSteps(entry).map(({ type, ...step }, index) => (
          <StepRow key={index} {...STEP_APPEARANCES[type]} {...step} />
        ))}
      </Card>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
});

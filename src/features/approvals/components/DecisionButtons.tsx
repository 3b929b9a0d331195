import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { spacingScale } from '@/shared/theme';

type Props = {
  approveLabel: string;
  disabled?: boolean;
  isApproving: boolean;
  onApprove: () => void;
  onReject: () => void;
};

export function DecisionButtons({
  approveLabel,
  disabled,
  isApproving,
  onApprove,
  onReject,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.buttons}>
      <Button
        variant="danger"
        label={t('approvals.reject')}
        requiresConnection
        disabled={disabled || isApproving}
        onPress={onReject}
        style={styles.rejectButton}
      />
      <Button
        icon={Check}
        label={approveLabel}
        requiresConnection
        disabled={disabled}
        isLoading={isApproving}
        onPress={onApprove}
        style={styles.approveButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  rejectButton: { flexGrow: 1 },
  approveButton: { flexGrow: 2 },
});

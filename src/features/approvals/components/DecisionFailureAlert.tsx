import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { spacingScale } from '@/shared/theme';

import type { FailureReport } from '../hooks/useDecisionQueue';

type Props = FailureReport & { onDismiss: () => void };

/** Shows how many requests a decision left unchanged, and lists their skaters by cause. */
export function DecisionFailureAlert({ failures, successMessage, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const outcomes = [...new Set(failures.map(({ outcome }) => outcome))];
  const isDecidedByOtherUsers = outcomes.every((outcome) => outcome === 'decided_by_other_user');
  const summary = t(`approvals.failures.${isDecidedByOtherUsers ? 'decidedByOtherUsers' : 'summary'}`, {
    count: failures.length,
  });

  return (
    <View style={styles.container}>
      <InlineAlert
        tone="warning"
        title={successMessage}
        message={summary}
        action={{ label: t('approvals.failures.open'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <BottomSheet title={summary} onClose={onDismiss}>
          <ScrollContent>
            <ListGroup>
              {outcomes.map((outcome) => (
                <ListRow
                  key={outcome}
                  title={t(`approvals.failures.outcome.${outcome}`)}
                  subtitle={failures
                    .filter((failure) => failure.outcome === outcome)
                    .map(({ skaterName }) => skaterName)
                    .join(', ')}
                />
              ))}
            </ListGroup>
          </ScrollContent>
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.sm },
});

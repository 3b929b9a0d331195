import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/shared/components/Avatar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { spacingScale } from '@/shared/theme';

import type { FailureReport } from '../hooks/useQueueDecision';

type Props = FailureReport & { onDismiss: () => void };

/** Says how many requests a decision left unchanged, and opens the reason for each. */
export function DecisionFailureAlert({ failures, successMessage, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = t('approvals.failures.summary', { count: failures.length });

  return (
    <View style={styles.container}>
      <InlineAlert tone="warning" title={successMessage} message={summary}>
        <Button
          variant="link"
          isCompact
          label={t('approvals.failures.open')}
          onPress={() => setIsSheetOpen(true)}
        />
      </InlineAlert>
      {isSheetOpen && (
        <BottomSheet title={summary} onClose={onDismiss}>
          <ScrollContent>
            <ListGroup>
              {failures.map(({ id, skaterName, outcome }) => (
                <ListRow
                  key={id}
                  leading={<Avatar name={skaterName} />}
                  title={skaterName}
                  subtitle={t(`approvals.failures.outcome.${outcome}`)}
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

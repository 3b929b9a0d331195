import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Typography } from '@/shared/components/Typography';
import { borderRadii, getTint, spacingScale } from '@/shared/theme';

type Props = { number?: number; title: string; children: ReactNode };

export function StepCard({ number, title, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {number !== undefined && (
          <View style={styles.number}>
            <Typography variant="small" weight="bold" color="accent">
              {number}
            </Typography>
          </View>
        )}
        <Typography role="heading" weight="semibold" style={styles.title}>
          {title}
        </Typography>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: borderRadii.full,
    backgroundColor: getTint('accent'),
  },
  title: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { borderRadii, colorTokens, spacingScale } from '../theme';
import { Card } from './Card';
import { ListGroup } from './ListGroup';

export type PlaceholderShape = 'rows' | 'cards' | 'detail';

type Props = { shape: PlaceholderShape; count?: number };

/** Gray blocks in the shape of the content that is loading. */
export function LoadingPlaceholder({ shape, count = shape === 'rows' ? 6 : 3 }: Props): ReactElement {
  const { t } = useTranslation();
  const indexes = Array.from({ length: count }, (_, index) => index);

  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible style={styles.container}>
      {shape === 'detail' && (
        <>
          <View style={[styles.block, styles.chip]} />
          <View style={[styles.block, styles.title]} />
        </>
      )}
      {shape === 'cards' ? (
        indexes.map((index) => (
          <Card key={index} style={styles.card}>
            <PlaceholderRow />
            <View style={[styles.block, styles.chip, styles.cardChip]} />
          </Card>
        ))
      ) : (
        <ListGroup>
          {indexes.map((index) => (
            <PlaceholderRow key={index} />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

function PlaceholderRow(): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.block, styles.tile]} />
      <View style={styles.lines}>
        <View style={[styles.block, styles.longLine]} />
        <View style={[styles.block, styles.shortLine]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.md },
  block: { borderRadius: borderRadii.medium, backgroundColor: colorTokens.cardBorder },
  chip: { width: 96, height: 24 },
  title: { width: '75%', height: 56 },
  card: { padding: 0, paddingBottom: spacingScale.xxl },
  cardChip: { marginHorizontal: spacingScale.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md, padding: spacingScale.lg },
  tile: { width: 40, height: 40 },
  lines: { flex: 1, gap: spacingScale.sm },
  longLine: { width: '70%', height: 14 },
  shortLine: { width: '45%', height: 12 },
});

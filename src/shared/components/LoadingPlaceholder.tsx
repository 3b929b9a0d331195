import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { borderRadii, colorTokens, CONTROL_HEIGHT, spacingScale } from '../theme';
import { Card } from './Card';
import { ListGroup } from './ListGroup';

/** A screen shows `header` once and `count` of `item`. */
const SHAPES = {
  rows: { header: null, item: 'row', count: 6 },
  cards: { header: null, item: 'card', count: 3 },
  form: { header: null, item: 'field', count: 4 },
  article: { header: <TitlePlaceholder />, item: 'paragraph', count: 3 },
  detail: { header: <TitlePlaceholder />, item: 'row', count: 3 },
  summary: { header: <SummaryPlaceholder />, item: 'row', count: 3 },
  profile: { header: <ProfilePlaceholder />, item: 'row', count: 3 },
  figures: { header: <FiguresPlaceholder />, item: 'row', count: 5 },
} as const;

const ITEMS = {
  row: <RowPlaceholder />,
  card: <CardPlaceholder />,
  field: <FieldPlaceholder />,
  paragraph: <ParagraphPlaceholder />,
};

export type PlaceholderShape = keyof typeof SHAPES;

type Props = { shape: PlaceholderShape; count?: number };

/** Gray blocks in the shape of the content that is loading. */
export function LoadingPlaceholder({ shape, count = SHAPES[shape].count }: Props): ReactElement {
  const { t } = useTranslation();
  const { header, item } = SHAPES[shape];
  const items = Array.from({ length: count }, (_, index) => <Fragment key={index}>{ITEMS[item]}</Fragment>);

  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible style={styles.container}>
      {header}
      {item === 'row' ? <ListGroup>{items}</ListGroup> : items}
    </View>
  );
}

function GrayBar({ width, height = 14 }: { width: DimensionValue; height?: number }): ReactElement {
  return <View style={[styles.block, { width, height }]} />;
}

function Lines({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.lines}>{children}</View>;
}

function RowPlaceholder(): ReactElement {
  return (
    <View style={styles.row}>
      <GrayBar width={40} height={40} />
      <View style={styles.rowText}>
        <GrayBar width="70%" />
        <GrayBar width="45%" height={12} />
      </View>
    </View>
  );
}

function CardPlaceholder(): ReactElement {
  return (
    <Card style={styles.card}>
      <RowPlaceholder />
      <View style={styles.cardFooter}>
        <GrayBar width="50%" height={24} />
        <GrayBar width="35%" />
      </View>
    </Card>
  );
}

function FieldPlaceholder(): ReactElement {
  return (
    <Lines>
      <GrayBar width="30%" />
      <View style={styles.input} />
    </Lines>
  );
}

function ParagraphPlaceholder(): ReactElement {
  return (
    <View style={[styles.lines, styles.paragraph]}>
      <GrayBar width="100%" />
      <GrayBar width="92%" />
      <GrayBar width="60%" />
    </View>
  );
}

function TitlePlaceholder(): ReactElement {
  return (
    <Lines>
      <GrayBar width={96} height={24} />
      <GrayBar width="80%" height={26} />
      <GrayBar width="55%" height={26} />
    </Lines>
  );
}

function SummaryPlaceholder(): ReactElement {
  return (
    <Card>
      <TitlePlaceholder />
      <ParagraphPlaceholder />
    </Card>
  );
}

function ProfilePlaceholder(): ReactElement {
  return (
    <Card>
      <Lines>
        <View style={[styles.block, styles.avatar]} />
        <GrayBar width="65%" height={26} />
        <GrayBar width="35%" />
        <GrayBar width={96} height={24} />
      </Lines>
    </Card>
  );
}

function FiguresPlaceholder(): ReactElement {
  return (
    <Card>
      <GrayBar width="50%" height={20} />
      <View style={styles.figures}>
        {[0, 1, 2].map((index) => (
          <View key={index} style={styles.rowText}>
            <GrayBar width="50%" height={28} />
            <GrayBar width="75%" height={12} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.lg },
  block: { borderRadius: borderRadii.medium, backgroundColor: colorTokens.cardBorder },
  lines: { gap: spacingScale.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md, padding: spacingScale.lg },
  rowText: { flex: 1, gap: spacingScale.sm },
  card: { padding: 0 },
  cardFooter: { gap: spacingScale.xl, paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.lg },
  input: {
    height: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
    borderRadius: borderRadii.medium,
    backgroundColor: colorTokens.card,
  },
  paragraph: { paddingTop: spacingScale.sm },
  avatar: { width: 80, height: 80, borderRadius: borderRadii.full },
  figures: { flexDirection: 'row', paddingTop: spacingScale.xs },
});

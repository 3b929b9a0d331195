import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../theme';
import { ListGroup } from './ListGroup';
import { PLACEHOLDER_HEADERS } from './PlaceholderHeaders';
import { PLACEHOLDER_ITEMS } from './PlaceholderItems';

type Shape = {
  header?: keyof typeof PLACEHOLDER_HEADERS;
  item: keyof typeof PLACEHOLDER_ITEMS;
  count: number;
};

/** A screen shows `header` once and `count` of `item`. */
const SHAPES = {
  rows: { item: 'row', count: 6 },
  textRows: { item: 'textRow', count: 6 },
  cards: { item: 'card', count: 3 },
  form: { item: 'field', count: 4 },
  rowSection: { header: 'heading', item: 'row', count: 6 },
  textRowSection: { header: 'heading', item: 'textRow', count: 6 },
  cardSection: { header: 'heading', item: 'card', count: 3 },
  messages: { header: 'heading', item: 'rowCard', count: 6 },
  actionCards: { header: 'person', item: 'actionCard', count: 3 },
  choices: { header: 'tiles', item: 'row', count: 3 },
  article: { header: 'title', item: 'paragraph', count: 3 },
  detail: { header: 'title', item: 'row', count: 3 },
  summary: { header: 'summary', item: 'row', count: 3 },
  profile: { header: 'profile', item: 'row', count: 3 },
  total: { header: 'total', item: 'textRow', count: 5 },
  figures: { header: 'figures', item: 'row', count: 5 },
  filteredFigures: { header: 'filteredFigures', item: 'row', count: 5 },
  scanner: { header: 'progress', item: 'viewfinder', count: 1 },
} satisfies Record<string, Shape>;

export type PlaceholderShape = keyof typeof SHAPES;

type Props = { shape: PlaceholderShape; count?: number };

/** Gray blocks in the shape of the content that is loading. */
export function LoadingPlaceholder({ shape, count = SHAPES[shape].count }: Props): ReactElement {
  const { t } = useTranslation();
  const { header, item }: Shape = SHAPES[shape];
  const items = Array.from({ length: count }, (_, index) => (
    <Fragment key={index}>{PLACEHOLDER_ITEMS[item]}</Fragment>
  ));

  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible style={styles.container}>
      {header && PLACEHOLDER_HEADERS[header]}
      {item === 'row' || item === 'textRow' ? <ListGroup>{items}</ListGroup> : items}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.lg },
});

import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderRadii, colorTokens } from '../theme';

/** Rows in one card, with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupCell>
      ))}
    </View>
  );
}

type CellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of the card, for a virtualized list that cannot wrap its rows in a `ListGroup`. */
export function ListGroupCell({ isFirst, isLast, children }: CellProps): ReactElement {
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.card,
  },
  firstCell: { borderTopLeftRadius: borderRadii.large, borderTopRightRadius: borderRadii.large },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: borderRadii.large,
    borderBottomRightRadius: borderRadii.large,
  },
});

import { StyleSheet, View } from 'react-native';

import { borderRadii, colorTokens, MIN_TOUCH_SIZE, spacingScale } from '../theme';
import { Card } from './Card';
import { EmptyBox, GrayBar, Lines, RowLines } from './PlaceholderBlocks';

const styles = StyleSheet.create({
  row: { padding: spacingScale.lg },
  card: { gap: spacingScale.lg },
  cardFooter: { gap: spacingScale.xl },
  paragraph: { paddingTop: spacingScale.sm },
  viewfinder: { aspectRatio: 3 / 4, borderRadius: borderRadii.large, backgroundColor: colorTokens.card },
});

const tileRowLines = <RowLines leading={<GrayBar width={40} height={40} />} />;

/** The elements that a `LoadingPlaceholder` repeats. */
export const PLACEHOLDER_ITEMS = {
  row: <View style={styles.row}>{tileRowLines}</View>,
  textRow: (
    <View style={styles.row}>
      <RowLines />
    </View>
  ),
  rowCard: <Card>{tileRowLines}</Card>,
  card: (
    <Card style={styles.card}>
      {tileRowLines}
      <View style={styles.cardFooter}>
        <GrayBar width="50%" height={24} />
        <GrayBar width="35%" />
      </View>
    </Card>
  ),
  actionCard: (
    <Card>
      <Lines>
        <GrayBar width="55%" height={20} />
        <GrayBar width="75%" />
        <GrayBar width="85%" />
        <GrayBar width={96} height={24} />
        <GrayBar width="100%" height={MIN_TOUCH_SIZE} />
      </Lines>
    </Card>
  ),
  field: (
    <Lines>
      <GrayBar width="30%" />
      <EmptyBox />
    </Lines>
  ),
  paragraph: (
    <View style={styles.paragraph}>
      <Lines>
        <GrayBar width="100%" />
        <GrayBar width="92%" />
        <GrayBar width="60%" />
      </Lines>
    </View>
  ),
  viewfinder: <View style={styles.viewfinder} />,
};

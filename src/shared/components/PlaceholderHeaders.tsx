import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../theme';
import { Card } from './Card';
import { EmptyBox, GrayBar, GrayPill, Lines, RowLines } from './PlaceholderBlocks';
import { PLACEHOLDER_ITEMS } from './PlaceholderItems';

const COLUMN_INDEXES = [0, 1, 2];

const styles = StyleSheet.create({
  // With the gap below it, this has the height of a `SectionHeading`.
  heading: {
    paddingTop: spacingScale.lg,
    paddingBottom: spacingScale.xs,
    paddingHorizontal: spacingScale.xs,
  },
  person: { paddingTop: spacingScale.md, paddingHorizontal: spacingScale.xs },
  columns: { flexDirection: 'row', gap: spacingScale.sm },
  column: { flex: 1, gap: spacingScale.sm },
});

const heading = (
  <View style={styles.heading}>
    <GrayBar width="35%" height={12} />
  </View>
);

const title = (
  <Lines>
    <GrayBar width={96} height={24} />
    <GrayBar width="80%" height={26} />
    <GrayBar width="55%" height={26} />
  </Lines>
);

const figures = (
  <Card>
    <Lines>
      <GrayBar width="50%" height={20} />
      <View style={styles.columns}>
        {COLUMN_INDEXES.map((index) => (
          <View key={index} style={styles.column}>
            <GrayBar width="50%" height={28} />
            <GrayBar width="75%" height={12} />
          </View>
        ))}
      </View>
    </Lines>
  </Card>
);

/** The elements that a `LoadingPlaceholder` shows once, above its items. */
export const PLACEHOLDER_HEADERS = {
  heading,
  title,
  figures,
  filteredFigures: (
    <Lines>
      {figures}
      <EmptyBox />
      <View style={styles.columns}>
        {COLUMN_INDEXES.map((index) => (
          <GrayPill key={index} width={88} height={40} />
        ))}
      </View>
    </Lines>
  ),
  person: (
    <View style={styles.person}>
      <RowLines leading={<GrayPill width={40} />} />
    </View>
  ),
  tiles: (
    <Lines>
      <GrayBar width="75%" />
      {heading}
      <View style={styles.columns}>
        {COLUMN_INDEXES.map((index) => (
          <View key={index} style={styles.column}>
            <EmptyBox height={104} />
          </View>
        ))}
      </View>
      <GrayBar width="65%" />
      {heading}
    </Lines>
  ),
  summary: (
    <Card>
      {title}
      {PLACEHOLDER_ITEMS.paragraph}
    </Card>
  ),
  profile: (
    <Card>
      <Lines>
        <GrayPill width={80} />
        <GrayBar width="65%" height={26} />
        <GrayBar width="35%" />
        <GrayBar width={96} height={24} />
      </Lines>
    </Card>
  ),
  total: (
    <Card>
      <Lines>
        <GrayBar width="25%" />
        <GrayBar width="60%" height={44} />
        <GrayBar width="45%" />
      </Lines>
    </Card>
  ),
  progress: (
    <Lines>
      <GrayBar width="40%" height={12} />
      <GrayBar width="70%" height={20} />
      <GrayBar width="100%" height={6} />
      <EmptyBox />
    </Lines>
  ),
};

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { FigureRow } from '@/shared/components/FigureRow';
import { IconText } from '@/shared/components/IconText';
import { ProportionBar } from '@/shared/components/ProportionBar';
import { type ColorToken, spacingScale } from '@/shared/theme';

type Props = {
  title: string;
  /** A compact link `Button` that chooses another file. */
  action: ReactElement;
  figures: { label: string; count: number; color: ColorToken }[];
};

/** Counts the rows of an uploaded file by outcome. */
export function SpreadsheetSummary({ title, action, figures }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <IconText icon={FileSpreadsheet} text={title} />
        </View>
        {action}
      </View>
      <FigureRow figures={figures} />
      <ProportionBar segments={figures} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacingScale.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    marginBottom: -spacingScale.sm,
  },
  title: { flex: 1 },
});

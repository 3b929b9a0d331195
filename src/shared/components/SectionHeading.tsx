import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacingScale } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  title: string;
  /** Text at the right edge; a control when it has `onPress`. */
  action?: { label: string; onPress?: () => void };
};

export function SectionHeading({ title, action }: Props): ReactElement {
  const actionLabel = action && (
    <Typography variant="small" weight="semibold" color="secondaryText">
      {action.label}
    </Typography>
  );

  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="caption" weight="bold" color="accent" style={styles.title}>
        {title}
      </Typography>
      {action?.onPress ? (
        <Touchable aria-label={`${action.label}: ${title}`} onPress={action.onPress} style={styles.action}>
          {actionLabel}
        </Touchable>
      ) : (
        actionLabel
      )}
    </View>
  );
}

type SectionProps = Props & {
  /** Spaces the children like the form fields outside a section. */
  hasFields?: boolean;
  children: ReactNode;
};

/** A heading with its content, for use inside `ScrollContent`. */
export function TitledSection({ hasFields, children, ...headingProps }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      <View style={hasFields ? styles.fields : styles.sectionContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.xs,
  },
  title: { flex: 1, paddingVertical: spacingScale.sm, letterSpacing: 0.8, textTransform: 'uppercase' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  // The heading's touch height already separates it from the content above.
  section: { marginTop: -spacingScale.sm },
  sectionContent: { gap: spacingScale.md },
  fields: { gap: spacingScale.lg },
});

import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Circular } from '@/core/api/types';
import { AttachmentList } from '@/features/attachments';
import { TitledSection } from '@/shared/components/SectionHeading';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatDateTime } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { colorTokens, spacingScale } from '@/shared/theme';

import { CircularBody } from './CircularBody';
import { CIRCULAR_APPEARANCES } from '../circularAppearance';

type Props = Pick<ComponentProps<typeof AttachmentList>, 'refetchAttachments'> & {
  /** A preview has no times. */
  circular: Pick<Circular, 'circularType' | 'title' | 'body' | 'attachments'> &
    Partial<Pick<Circular, 'publishedAt' | 'correctedAt'>>;
  audienceLabel: string;
};

/** A circular as its readers see it. Use it inside `ScrollContent`. */
export function CircularArticle({ circular, audienceLabel, refetchAttachments }: Props): ReactElement {
  const { t } = useTranslation();
  const { circularType, title, body, attachments, publishedAt, correctedAt } = circular;

  return (
    <>
      <View style={styles.header}>
        <ChipRow>
          <StatusChip {...CIRCULAR_APPEARANCES[circularType]} label={t(`circulars.type.${circularType}`)} />
          <StatusChip label={audienceLabel} />
        </ChipRow>
        <Typography role="heading" variant="title" selectable>
          {title}
        </Typography>
        {publishedAt ? (
          <Typography variant="small" color="secondaryText">
            {joinDetails([
              formatDateTime(publishedAt),
              correctedAt && t('circulars.correctedAt', { time: formatDateTime(correctedAt) }),
              attachments.length > 0 && t('circulars.attachmentCount', { count: attachments.length }),
            ])}
          </Typography>
        ) : null}
      </View>
      <CircularBody body={body} />
      {attachments.length > 0 && (
        <TitledSection title={t('circulars.attachments')}>
          <AttachmentList attachments={attachments} refetchAttachments={refetchAttachments} />
        </TitledSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacingScale.md,
    paddingBottom: spacingScale.lg,
    borderBottomWidth: 1,
    borderBottomColor: colorTokens.cardBorder,
  },
});

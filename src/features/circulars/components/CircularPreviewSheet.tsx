import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/core/components/QueryContent';
import { SubmitBar } from '@/core/forms/SubmitBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatCount } from '@/shared/formatting/numbers';

import { CircularArticle } from './CircularArticle';
import { useRecipientCountQuery } from '../api';
import { buildAudienceSelection, type CircularValues } from '../circularForm';
import { useAudienceOptions } from '../hooks/useAudienceOptions';

type Props = { values: CircularValues; onClose: () => void };

/** Offers to submit the form once the recipients are counted. Use it inside `form.AppForm`. */
export function CircularPreviewSheet({ values, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { districtOptions, eventOptions } = useAudienceOptions();
  const selection = buildAudienceSelection(values);
  const recipientCountQuery = useRecipientCountQuery(selection);
  const audienceLabels = {
    state: t('common.level.state'),
    district: t('circulars.districtAudience', {
      districtName: districtOptions.options.find(({ value }) => value === values.districtId)?.label ?? '',
    }),
    event: t('circulars.eventAudience', {
      eventTitle: eventOptions.options.find(({ value }) => value === values.eventId)?.label ?? '',
    }),
  };

  return (
    <BottomSheet title={t('circulars.composer.preview')} isTall onClose={onClose}>
      <QueryContent query={recipientCountQuery} placeholder="article">
        {({ recipientCount: count }) => (
          <>
            <ScrollContent>
              <CircularArticle circular={values} audienceLabel={audienceLabels[values.audienceType]} />
            </ScrollContent>
            <SubmitBar
              icon={Send}
              label={t('circulars.composer.publish', { count, formattedCount: formatCount(count) })}
              hint={t(count === 0 ? 'circulars.composer.noRecipients' : 'circulars.composer.publishHint')}
            />
          </>
        )}
      </QueryContent>
    </BottomSheet>
  );
}

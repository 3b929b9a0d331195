import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/core/session/useCurrentUser';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { navigateBack } from '@/shared/navigation';

import { useOwnSkatersQuery } from '../api';
import type { SkaterFormValues } from '../skaterFormValues';
import { MAX_SKATER_COUNT } from '../skaterLimit';

type Props = { values: SkaterFormValues; isPhotoSaved: boolean; onAddAnother: () => void };

export function SkaterAddedMessage({
  values: { fullName, clubName },
  isPhotoSaved,
  onAddAnother,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isParent = useCurrentUser().roles.includes('parent');
  const isAtLimit = (useOwnSkatersQuery().data?.length ?? 0) >= MAX_SKATER_COUNT;
  const title = t('skaters.saved.title', { name: fullName.trim() });
  useAnnouncement(title);

  return (
    <>
      <ScrollContent>
        <EmptyListMessage
          icon={CircleCheck}
          color="success"
          title={title}
          message={clubName ? t('skaters.saved.withClub', { clubName }) : t('skaters.saved.withoutClub')}
        />
      </ScrollContent>
      <ActionBar hint={isAtLimit ? t('skaters.limit', { maxCount: MAX_SKATER_COUNT }) : undefined}>
        {!isPhotoSaved && <InlineAlert tone="warning" message={t('skaters.photo.notSaved')} />}
        {isParent && !isAtLimit && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('skaters.saved.addAnother')}
            onPress={onAddAnother}
          />
        )}
        <Button label={t('common.done')} onPress={navigateBack} />
      </ActionBar>
    </>
  );
}

import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Eligibility } from '@/core/api/types';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { openTab } from '@/shared/navigation';

type Refusal = NonNullable<Eligibility['refusal']>;
type Props = { skater: Eligibility; refusal: Refusal; header: ReactNode };

/** Replaces the entry form with the reason that the skater cannot enter, and the next step. */
export function EntryRefusal({ skater, refusal: { code, message }, header }: Props): ReactElement {
  const { t } = useTranslation();
  const isEntered = code === 'already_entered';
  return (
    <>
      <ScrollContent>
        {header}
        <InlineAlert
          tone={isEntered ? 'accent' : 'warning'}
          icon={isEntered ? CircleCheck : Info}
          title={message}
          message={t(`entries.refusal.${code}.message`, { name: skater.fullName })}
        />
      </ScrollContent>
      <ActionBar>
        <Button label={t(`entries.refusal.${code}.action`)} onPress={() => openNextStep(skater, code)} />
      </ActionBar>
    </>
  );
}

function openNextStep({ skaterId, activeEntry }: Eligibility, code: Refusal['code']): void {
  if (activeEntry) router.push(`/entries/${activeEntry.id}`);
  else if (code === 'registration_closed') openTab('/events');
  else if (code === 'club_required' || code === 'club_suspended')
    router.push(`/directory?skaterId=${skaterId}`);
  else router.push(`/skaters/${skaterId}`);
}

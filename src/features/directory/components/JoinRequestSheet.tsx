import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club, Skater } from '@/core/api/types';
import { describeMembershipEnd, hasActiveMembership, useMembershipRequestMutation } from '@/features/skaters';
import { Avatar } from '@/shared/components/Avatar';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SelectionMark } from '@/shared/components/SelectionMark';

type Props = { club: Club; skaters: Skater[]; initialSkaterId: string | undefined; onClose: () => void };

export function JoinRequestSheet({ club, skaters, initialSkaterId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const mutation = useMembershipRequestMutation(club.id);
  const [skaterId, setSkaterId] = useState(initialSkaterId);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const selectedSkater = skaters.find(({ id }) => id === skaterId) ?? findDefaultSkater(skaters);

  const submitRequest = (): void => {
    setHasSubmitted(true);
    if (selectedSkater) mutation.mutate(selectedSkater.id, { onSuccess: onClose });
  };

  return (
    <ConfirmationSheet
      title={t('directory.join.title')}
      message={t('directory.join.message', { clubName: club.name })}
      confirmLabel={t('directory.join.confirm')}
      mutation={mutation}
      onConfirm={submitRequest}
      onClose={onClose}
    >
      {hasSubmitted && !selectedSkater && <InlineAlert message={t('directory.join.skaterRequired')} />}
      {selectedSkater && hasActiveMembership(selectedSkater) && (
        <InlineAlert tone="warning" message={describeMembershipEnd(selectedSkater)} />
      )}
      <ListGroup>
        {skaters.map((skater) => (
          <ListRow
            key={skater.id}
            role="radio"
            aria-checked={skater === selectedSkater}
            leading={<Avatar name={skater.fullName} photoUrl={skater.thumbnailUrl} />}
            title={skater.fullName}
            subtitle={hasActiveMembership(skater) ? skater.clubName : t('skaters.membership.noClub')}
            accessory={<SelectionMark shape="radio" isSelected={skater === selectedSkater} />}
            onPress={() => setSkaterId(skater.id)}
          />
        ))}
      </ListGroup>
    </ConfirmationSheet>
  );
}

/** A request ends the skater's current membership, so one of several members is never preselected. */
function findDefaultSkater(skaters: Skater[]): Skater | undefined {
  return skaters.length === 1 ? skaters[0] : skaters.find((skater) => !hasActiveMembership(skater));
}

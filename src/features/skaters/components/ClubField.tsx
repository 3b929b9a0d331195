import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club, Skater } from '@/core/api/types';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormPickerButton } from '@/core/forms/FormPickerButton';
import { ClubPickerSheet } from '@/features/directory';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SelectionMark } from '@/shared/components/SelectionMark';

import { describeMembershipEnd, hasActiveMembership } from '../membership';

type ClubChoice = Pick<Club, 'id' | 'name'> | null;

type Props = {
  clubName: string | null;
  districtId: string;
  /** The skater being edited, whose membership a different choice would end. */
  storedSkater?: Skater;
  onClubNameChange: (clubName: string | null) => void;
};

/** Use it inside `form.AppField`. The field's value is a club's ID, or `null`. */
export function ClubField({ clubName, districtId, storedSkater, onClubNameChange }: Props): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string | null>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [unconfirmedChoice, setUnconfirmedChoice] = useState<ClubChoice>();
  const clubId = field.state.value;
  const member = storedSkater && hasActiveMembership(storedSkater) ? storedSkater : undefined;

  const applyChoice = (club: ClubChoice): void => {
    setUnconfirmedChoice(undefined);
    setIsPickerOpen(false);
    field.handleChange(club?.id ?? null);
    onClubNameChange(club?.name ?? null);
  };

  const selectClub = (club: ClubChoice): void => {
    if (clubId === member?.clubId && club?.id !== clubId) setUnconfirmedChoice(club);
    else applyChoice(club);
  };

  return (
    <>
      <FormPickerButton
        label={t('skaters.form.club')}
        hint={member && clubId !== member.clubId ? describeMembershipEnd(member) : t('skaters.form.clubHint')}
        isOptional
        icon={UsersRound}
        valueLabel={clubName}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ClubPickerSheet
          selectedClubId={clubId}
          districtId={districtId || undefined}
          header={
            <ListGroup>
              <ListRow
                role="radio"
                aria-checked={clubId === null}
                title={t('skaters.clubPicker.none')}
                trailing={<SelectionMark shape="radio" isSelected={clubId === null} />}
                onPress={() => selectClub(null)}
              />
            </ListGroup>
          }
          onSelect={selectClub}
          onClose={() => setIsPickerOpen(false)}
        >
          {member && unconfirmedChoice !== undefined && (
            <ConfirmationSheet
              title={t('skaters.clubPicker.changeTitle')}
              message={describeMembershipEnd(member)}
              confirmLabel={t('skaters.clubPicker.changeConfirm')}
              isDestructive
              onConfirm={() => applyChoice(unconfirmedChoice)}
              onClose={() => setUnconfirmedChoice(undefined)}
            />
          )}
        </ClubPickerSheet>
      )}
    </>
  );
}

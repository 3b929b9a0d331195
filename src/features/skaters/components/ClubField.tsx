import Building2 from 'lucide-react-native/icons/building-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club, Skater } from '@/core/api/types';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormPickerButton } from '@/core/forms/FormPickerButton';
import { ClubPickerSheet } from '@/features/clubs';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SelectionMark } from '@/shared/components/SelectionMark';

import { describeMembershipEnd, hasActiveMembership } from '../membership';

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
  const clubId = field.state.value;
  const changeWarning = storedSkater && hasActiveMembership(storedSkater) && (
    <InlineAlert
      tone="warning"
      title={t('skaters.clubPicker.changeTitle')}
      message={describeMembershipEnd(storedSkater)}
    />
  );

  const selectClub = (club: Club | null): void => {
    setIsPickerOpen(false);
    field.handleChange(club?.id ?? null);
    onClubNameChange(club?.name ?? null);
  };

  return (
    <>
      <FormPickerButton
        label={t('skaters.form.club')}
        hint={t('skaters.form.clubHint')}
        isOptional
        icon={Building2}
        valueLabel={clubName}
        onPress={() => setIsPickerOpen(true)}
      />
      {clubId !== storedSkater?.clubId && changeWarning}
      {isPickerOpen && (
        <ClubPickerSheet
          selectedClubId={clubId}
          districtId={districtId || undefined}
          header={
            <>
              {changeWarning}
              <ListGroup>
                <ListRow
                  role="radio"
                  aria-checked={clubId === null}
                  title={t('skaters.clubPicker.none')}
                  accessory={<SelectionMark shape="radio" isSelected={clubId === null} />}
                  onPress={() => selectClub(null)}
                />
              </ListGroup>
            </>
          }
          onSelect={selectClub}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/core/api/types';
import { QuerySectionContent } from '@/core/components/QueryContent';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormPickerButton } from '@/core/forms/FormPickerButton';
import { ClubPickerSheet, useClubQuery } from '@/features/clubs';
import { formatDistrictName } from '@/shared/formatting/text';

/** The field's value is a club's ID, or `''`. */
export function GrantedClubField(): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const clubId = field.state.value;
  const buttonProps = {
    label: t('clubAdministration.club'),
    icon: Building2,
    onPress: () => setIsSheetOpen(true),
  };

  const selectClub = (club: Club): void => {
    setIsSheetOpen(false);
    field.handleChange(club.id);
  };

  return (
    <>
      {clubId ? (
        <ClubPickerButton {...buttonProps} clubId={clubId} />
      ) : (
        <FormPickerButton {...buttonProps} valueLabel={null} />
      )}
      {isSheetOpen && (
        <ClubPickerSheet
          selectedClubId={clubId}
          onSelect={selectClub}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

type ClubPickerButtonProps = { clubId: string; label: string; icon: LucideIcon; onPress: () => void };

function ClubPickerButton({ clubId, ...buttonProps }: ClubPickerButtonProps): ReactElement {
  const query = useClubQuery(clubId);

  return (
    <QuerySectionContent query={query} placeholder="rows">
      {(club) => (
        <FormPickerButton
          {...buttonProps}
          valueLabel={club.name}
          hint={formatDistrictName(club.districtName, club.districtKannadaName)}
        />
      )}
    </QuerySectionContent>
  );
}

import Building2 from 'lucide-react-native/icons/building-2';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListRow } from '@/shared/components/ListRow';
import { SearchField } from '@/shared/components/SearchField';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { formatDistrictName, joinDetails } from '@/shared/formatting/text';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { useClubListQuery } from '../api';

type Props = {
  selectedClubId?: string | null;
  /** Limits the list while there is no search; a search covers the whole state. */
  districtId?: string;
  header?: ReactNode;
  /** The caller closes the sheet. */
  onSelect: (club: Club) => void;
  onClose: () => void;
};

/** Chooses one of the approved clubs. */
export function ClubPickerSheet({
  selectedClubId,
  districtId,
  header,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const query = useClubListQuery(search ? { search } : { districtId });

  const renderClub = useCallback(
    (club: Club) => (
      <ListRow
        role="radio"
        aria-checked={club.id === selectedClubId}
        title={club.name}
        subtitle={joinDetails([
          formatDistrictName(club.districtName, club.districtKannadaName),
          club.address,
        ])}
        accessory={<SelectionMark shape="radio" isSelected={club.id === selectedClubId} />}
        onPress={() => onSelect(club)}
      />
    ),
    [onSelect, selectedClubId],
  );

  return (
    <BottomSheet title={t('directory.picker.title')} isTall onClose={onClose}>
      <SearchField placeholder={t('directory.picker.search')} onChangeText={setSearchText} />
      <PagedList
        query={query}
        layout="rows"
        search={search}
        header={search ? null : header}
        renderItem={renderClub}
        emptyMessage={
          <EmptyListMessage
            icon={Building2}
            title={t('directory.noDistrictClubs.title')}
            message={t('directory.noDistrictClubs.message')}
          />
        }
      />
    </BottomSheet>
  );
}

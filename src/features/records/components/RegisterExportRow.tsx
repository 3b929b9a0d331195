import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useDistrictOptions } from '@/core/api/referenceQueries';
import { renderListStatus } from '@/core/components/renderListStatus';
import { hasDistrictScope } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { ListRow } from '@/shared/components/ListRow';
import { type Option, OptionSheet } from '@/shared/components/OptionSheet';
import { colorTokens } from '@/shared/theme';

import { shareRegister } from '../api';

const WHOLE_STATE = 'state';

export function RegisterExportRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useMutation({
    mutationFn: ({ value, label }: Option<string>) =>
      shareRegister(
        t('records.export.fileTitle', { scope: label }),
        value === WHOLE_STATE ? undefined : value,
      ),
  });

  return (
    <>
      <ListRow
        icon={Share}
        title={t('records.export.title')}
        subtitle={t('records.export.hint')}
        requiresConnection
        disabled={mutation.isPending}
        accessory={
          mutation.isPending && (
            <ActivityIndicator aria-label={t('common.loading')} color={colorTokens.accent} />
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ScopeSheet onSelect={mutation.mutate} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

type SheetProps = { onSelect: (option: Option<string>) => void; onClose: () => void };

function ScopeSheet({ onSelect, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const districts = useDistrictOptions();
  const options = [
    ...(hasDistrictScope(user, null) ? [{ value: WHOLE_STATE, label: t('records.export.wholeState') }] : []),
    ...districts.options.filter(({ value }) => hasDistrictScope(user, value)),
  ];

  return (
    <OptionSheet
      title={t('records.export.title')}
      options={options}
      listStatus={renderListStatus(districts.optionsQuery)}
      onSelect={(selectedValue) =>
        options.filter(({ value }) => value === selectedValue).forEach((option) => onSelect(option))
      }
      onClose={onClose}
    />
  );
}

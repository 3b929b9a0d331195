import { useMutation } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { showToast } from '@/shared/state/toastStore';

import { addKarnatakaDistricts } from '../api';

export function KarnatakaDistrictsButton({ variant }: { variant: 'primary' | 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: addKarnatakaDistricts,
    onSuccess: () => showToast(t('districts.karnataka.done')),
  });

  return (
    <Button
      variant={variant}
      icon={MapIcon}
      label={t('districts.karnataka.action')}
      requiresConnection
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}

import { router } from 'expo-router';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';

import { useClaimsQuery } from '../api';

/** Renders nothing unless a skater is offered to the user. */
export function ClaimOfferRow(): ReactElement | null {
  const { t } = useTranslation();
  const { data: claims = [] } = useClaimsQuery();
  if (claims.length === 0) return null;

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={UserRoundCheck} />}
        title={t('claims.offer', { count: claims.length })}
        subtitle={t('claims.offerHint')}
        onPress={() => router.push('/claims')}
      />
    </ListGroup>
  );
}

import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater } from '@/core/api/types';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Typography } from '@/shared/components/Typography';

import { formatIdentityValue, IDENTITY_FIELDS } from '../identity';

/** Replaces the fields that an age verification locks. */
export function VerifiedIdentity({ skater }: { skater: Skater }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        {Object.values(IDENTITY_FIELDS).map((field) => (
          <ListRow
            key={field}
            icon={Lock}
            title={formatIdentityValue(field, skater[field])}
            subtitle={t(`skaters.form.${field}`)}
          />
        ))}
      </ListGroup>
      <Typography variant="small" color="secondaryText">
        {t('skaters.verification.locked')}
      </Typography>
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, INLINE_ERROR } from '@/core/api/queryClient';
import type { RequestBody } from '@/core/api/types';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SelectionMark } from '@/shared/components/SelectionMark';

import { removeAgeVerification, verifyAge } from '../api';

type Props = { skaterId: string; identity: RequestBody<'verifyAge'>; isVerified: boolean };

/** The checkbox with which an official sets or removes the age verification. */
export function AgeVerificationRow({ skaterId, identity, isVerified }: Props): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: () => (isVerified ? removeAgeVerification(skaterId) : verifyAge(skaterId, identity)),
    meta: INLINE_ERROR,
  });

  return (
    <>
      <ListGroup>
        <ListRow
          role="checkbox"
          aria-checked={isVerified}
          requiresConnection
          disabled={mutation.isPending}
          leading={<SelectionMark isSelected={isVerified} />}
          title={t('skaters.verification.action')}
          subtitle={t('skaters.verification.consequence')}
          onPress={() => mutation.mutate()}
        />
      </ListGroup>
      {mutation.error && <InlineAlert message={getErrorMessage(mutation.error)} />}
    </>
  );
}

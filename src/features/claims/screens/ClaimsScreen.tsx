import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Claim } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { ActionBar } from '@/shared/components/ActionBar';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';
import { navigateBack } from '@/shared/navigation';

import { useClaimsQuery } from '../api';
import { ClaimSheet } from '../components/ClaimSheet';

export function ClaimsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useClaimsQuery();
  // A copy, so that the sheet can explain why its skater has left the list.
  const [openClaim, setOpenClaim] = useState<Claim>();

  return (
    <Screen title={t('claims.title')} updatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} placeholder="rows">
        {(claims) =>
          claims.length > 0 ? <ClaimList claims={claims} onSelect={setOpenClaim} /> : <NoClaimsMessage />
        }
      </QueryContent>
      {openClaim && <ClaimSheet claim={openClaim} onClose={() => setOpenClaim(undefined)} />}
    </Screen>
  );
}

function ClaimList({
  claims,
  onSelect,
}: {
  claims: Claim[];
  onSelect: (claim: Claim) => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ScrollContent>
        <Typography role="heading" variant="title">
          {t('claims.offer', { count: claims.length })}
        </Typography>
        <Typography color="secondaryText">{t('claims.introduction')}</Typography>
        <TitledSection
          title={t('claims.listHeading')}
          action={claims.length > 1 ? { label: t('claims.order') } : undefined}
        >
          <ListGroup>
            {claims.map((claim) => (
              <ListRow
                key={claim.id}
                requiresConnection
                leading={<Avatar name={claim.initials} />}
                title={claim.initials}
                subtitle={claim.clubName}
                onPress={() => onSelect(claim)}
              />
            ))}
          </ListGroup>
        </TitledSection>
      </ScrollContent>
      <ActionBar hint={t('claims.laterHint')}>
        <Button variant="secondary" label={t('common.notNow')} onPress={navigateBack} />
      </ActionBar>
    </>
  );
}

function NoClaimsMessage(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ScrollContent>
        <EmptyListMessage
          icon={CircleCheck}
          color="success"
          title={t('claims.empty.title')}
          message={t('claims.empty.message')}
        >
          <Button
            variant="secondary"
            icon={Plus}
            requiresConnection
            label={t('skaters.add')}
            onPress={() => router.replace('/skaters/new')}
          />
        </EmptyListMessage>
      </ScrollContent>
      <ActionBar>
        <Button label={t('common.done')} onPress={navigateBack} />
      </ActionBar>
    </>
  );
}

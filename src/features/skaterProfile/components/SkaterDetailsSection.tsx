import Cake from 'lucide-react-native/icons/cake';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater, SkaterDetail } from '@/core/api/types';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { formatFullDate } from '@/shared/formatting/dates';
import { formatDistrictName } from '@/shared/formatting/text';

import { IdNumberRow } from './IdNumberRow';

type Props = { skater: Skater & Partial<SkaterDetail>; isOwner: boolean };

export function SkaterDetailsSection({ skater, isOwner }: Props): ReactElement {
  const { t } = useTranslation();
  const isStateAdmin = useCurrentUser().roles.includes('state_admin');

  return (
    <TitledSection title={t('skaters.profile.details')}>
      <ListGroup>
        <ListRow
          icon={Hash}
          title={skater.registrationNo ?? t('skaters.profile.registrationNoPending')}
          titleColor={skater.registrationNo ? undefined : 'secondaryText'}
          subtitle={t('skaters.profile.registrationNo')}
        />
        {skater.rsfiId && <ListRow icon={Hash} title={skater.rsfiId} subtitle={t('skaters.form.rsfiId')} />}
        {skater.oldRegistrationNo && (
          <ListRow
            icon={Hash}
            title={skater.oldRegistrationNo}
            subtitle={t('skaters.profile.oldRegistrationNo')}
          />
        )}
        <ListRow icon={Cake} title={formatFullDate(skater.dob)} subtitle={t('skaters.form.dob')} />
        <ListRow
          icon={MapPin}
          title={formatDistrictName(skater.districtName, skater.districtKannadaName)}
          subtitle={t('skaters.form.district')}
        />
        {skater.hasIdNumber && (
          <IdNumberRow skaterId={skater.id} idNumber={skater.idNumber} canReveal={isStateAdmin && !isOwner} />
        )}
        {skater.hasGuardianConsent && (
          <ListRow
            icon={ShieldCheck}
            title={t('skaters.profile.consentGiven')}
            subtitle={t('skaters.profile.consent')}
          />
        )}
      </ListGroup>
    </TitledSection>
  );
}

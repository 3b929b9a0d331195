import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Building2 from 'lucide-react-native/icons/building-2';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapIcon from 'lucide-react-native/icons/map';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Phone from 'lucide-react-native/icons/phone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Overview, RoleGrant } from '@/core/api/types';
import { formatGrantScope } from '@/features/people';
import { RegisterExportRow } from '@/features/records';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

type Statistics = Overview['statistics'];
type Subtitles = Record<'events' | 'circulars' | 'clubs' | 'districts', string>;

type Props = { grants: RoleGrant[]; statistics: Statistics | undefined; isStateAdmin: boolean };

const IMPORT_TYPES = ['clubs', 'skaters'] as const;

const STATE_LINKS = [
  { name: 'people', icon: UserRoundCog, path: '/people' },
  { name: 'records', icon: Search, path: '/records' },
  { name: 'audit', icon: ScrollText, path: '/audit-log' },
] as const;

/** The console of a district official, and the state admin's additions to it. */
export function AssociationSection({ grants, statistics, isStateAdmin }: Props): ReactElement {
  const { t } = useTranslation();
  const subtitles = statistics && formatSubtitles(t, statistics);
  const officialGrants = grants.filter((grant) => grant.role === 'district_official');

  return (
    <TitledSection
      title={isStateAdmin ? t('manage.association.title') : joinDetails(officialGrants.map(formatGrantScope))}
    >
      <ListGroup>
        <ListRow
          icon={Trophy}
          title={t('common.tabs.events')}
          subtitle={subtitles?.events}
          onPress={() => router.push('/manage-events')}
        />
        <ListRow
          icon={Megaphone}
          title={t('manage.association.circulars')}
          subtitle={subtitles?.circulars}
          onPress={() => router.push('/manage-circulars')}
        />
        <ListRow
          icon={Building2}
          title={t('clubAdministration.title')}
          subtitle={subtitles?.clubs}
          onPress={() => router.push('/manage-clubs')}
        />
        {IMPORT_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={FileSpreadsheet}
            title={t(`imports.${type}.title`)}
            subtitle={t(`imports.${type}.hint`)}
            onPress={() => router.push(`/imports/${type}`)}
          />
        ))}
        <ListRow
          icon={Wallet}
          title={t('ledger.totals.title')}
          subtitle={t('ledger.totals.hint')}
          onPress={() => router.push('/payment-totals')}
        />
        {isStateAdmin && (
          <ListRow
            icon={MapIcon}
            title={t('districts.title')}
            subtitle={subtitles?.districts}
            onPress={() => router.push('/manage-districts')}
          />
        )}
        {isStateAdmin
          ? STATE_LINKS.map(({ name, icon, path }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`${name}.title`)}
                subtitle={t(`manage.association.${name}Hint`)}
                onPress={() => router.push(path)}
              />
            ))
          : officialGrants.map((grant) => (
              <ListRow
                key={grant.id}
                icon={Phone}
                title={t('manage.contactDetails')}
                subtitle={officialGrants.length > 1 ? formatGrantScope(grant) : t('manage.club.contactHint')}
                onPress={() => router.push(`/districts/${grant.districtId}/edit`)}
              />
            ))}
        <RegisterExportRow />
      </ListGroup>
    </TitledSection>
  );
}

function formatSubtitles(t: TFunction, statistics: Statistics): Subtitles {
  const { openEventCount, draftEventCount, lastCircularAt, clubCount, activeDistrictCount } = statistics;
  return {
    events: joinDetails([
      t('manage.association.openEventCount', { count: openEventCount }),
      draftEventCount > 0 && t('manage.association.draftCount', { count: draftEventCount }),
    ]),
    circulars: lastCircularAt
      ? t('manage.association.lastSent', { date: formatShortDate(getAssociationDate(lastCircularAt)) })
      : t('manage.association.noneSent'),
    clubs: t('manage.association.clubCount', { count: clubCount }),
    districts: t('manage.association.districtCount', { count: activeDistrictCount }),
  };
}

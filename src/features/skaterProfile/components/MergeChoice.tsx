import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MergeCandidate } from '@/core/api/types';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { formatContact, joinDetails } from '@/shared/formatting/text';

type Props = {
  /** What is chosen: the record to merge with, the record to keep, or the account to keep. */
  subject: 'duplicate' | 'record' | 'account';
  candidates: MergeCandidate[];
  selection: MergeCandidate;
  onSelect: (skaterId: string) => void;
};

export function MergeChoice({ subject, candidates, selection, onSelect }: Props): ReactElement {
  const { t } = useTranslation();

  const describeCandidate = (candidate: MergeCandidate): { title: string; subtitle: string } => {
    const { fullName, registrationNo, clubName, ageVerifiedAt, ownerName } = candidate;
    const contact = candidate.ownerContact
      ? formatContact(candidate.ownerContact)
      : t('claims.unclaimed.label');
    if (subject === 'account') return { title: ownerName ?? contact, subtitle: contact };
    return {
      title: fullName,
      subtitle: joinDetails([
        registrationNo,
        clubName ?? t('skaters.membership.status.none'),
        candidate.ownerUserId ? ownerName : t('claims.unclaimed.label'),
        ageVerifiedAt && t('skaters.verification.done'),
      ]),
    };
  };

  return (
    <TitledSection title={t(`skaters.merge.${subject}`)}>
      <ListGroup>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.id}
            {...describeCandidate(candidate)}
            role="radio"
            aria-checked={candidate === selection}
            leading={<SelectionMark shape="radio" isSelected={candidate === selection} />}
            onPress={() => onSelect(candidate.id)}
          />
        ))}
      </ListGroup>
    </TitledSection>
  );
}

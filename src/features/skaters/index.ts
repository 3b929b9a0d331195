export { useOwnSkatersQuery, useSkaterQuery, useSkaterRecordsQuery } from './api';
export { EndMembershipButton } from './components/EndMembershipButton';
export { MembershipStatusChip } from './components/MembershipStatusChip';
export { OwnSkatersSection } from './components/OwnSkatersSection';
export { SkaterRecordRow } from './components/SkaterRecordRow';
export { useMembershipRequestMutation } from './hooks/useMembershipRequestMutation';
export { describeMembershipEnd, hasActiveMembership } from './membership';
export { isMinor } from './skaterFormValues';

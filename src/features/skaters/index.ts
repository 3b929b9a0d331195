export { EndMembershipButton } from './components/EndMembershipButton';
export { MembershipStatusChip } from './components/MembershipStatusChip';
export { OwnSkatersSection } from './components/OwnSkatersSection';
export { useOwnSkatersQuery } from './hooks/skaterQueries';
export { useMembershipRequestMutation } from './hooks/useMembershipRequestMutation';
export { describeMembershipEnd, hasActiveMembership } from './membership';

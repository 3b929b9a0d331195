export { AccountRow } from './components/AccountRow';
export { MatchingPeopleSection } from './components/MatchingPeopleSection';
export { RoleHolderSection } from './components/RoleHolderSection';
export { formatGrantScope, isStaffGrant } from './roleGrants';

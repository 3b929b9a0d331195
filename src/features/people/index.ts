export { useUserListQuery } from './api';
export { PersonRow } from './components/PersonRow';
export { AccountRow } from './components/AccountRow';
export { MatchingPeopleSection } from './components/MatchingPeopleSection';
export { RoleHolderSection } from './components/RoleHolderSection';
export { formatPersonName, formatPrimaryContact } from './personNames';
export { formatGrantScope, isStaffGrant } from './roleGrants';

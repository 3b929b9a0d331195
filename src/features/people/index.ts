export { RoleHolderSection } from './components/RoleHolderSection';
export { useRoleHoldersQuery } from './hooks/userQueries';
export { formatGrantScope, isStaffGrant } from './roleGrants';

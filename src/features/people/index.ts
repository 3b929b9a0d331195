export { RoleHolderSection } from './components/RoleHolderSection';
export { formatGrantScope, isStaffGrant } from './roleGrants';

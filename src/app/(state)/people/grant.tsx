export { GrantRoleScreen as default } from '@/features/people/screens/GrantRoleScreen';

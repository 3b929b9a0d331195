export { ClaimsScreen as default } from '@/features/claims/screens/ClaimsScreen';

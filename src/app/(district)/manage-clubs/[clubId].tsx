export { ManagedClubScreen as default } from '@/features/clubAdministration/screens/ManagedClubScreen';

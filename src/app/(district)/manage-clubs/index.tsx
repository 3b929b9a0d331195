export { ManagedClubListScreen as default } from '@/features/clubAdministration/screens/ManagedClubListScreen';

export { AppointAdminScreen as default } from '@/features/clubAdministration/screens/AppointAdminScreen';

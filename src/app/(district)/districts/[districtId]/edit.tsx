export { EditDistrictScreen as default } from '@/features/districts/screens/EditDistrictScreen';

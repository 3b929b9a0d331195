export { ManagedDistrictListScreen as default } from '@/features/districts/screens/ManagedDistrictListScreen';

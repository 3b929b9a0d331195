export { DistrictScreen as default } from '@/features/directory/screens/DistrictScreen';

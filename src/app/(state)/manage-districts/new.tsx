export { AddDistrictScreen as default } from '@/features/districts/screens/AddDistrictScreen';

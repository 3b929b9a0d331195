export { CheckInScreen as default } from '@/features/checkIn/screens/CheckInScreen';

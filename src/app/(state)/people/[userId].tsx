export { PersonScreen as default } from '@/features/people/screens/PersonScreen';

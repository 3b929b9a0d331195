export { RecoverAccountScreen as default } from '@/features/people/screens/RecoverAccountScreen';

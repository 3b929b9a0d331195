export { EnterSkaterScreen as default } from '@/features/entries/screens/EnterSkaterScreen';

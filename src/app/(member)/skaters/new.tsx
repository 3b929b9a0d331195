export { AddSkaterScreen as default } from '@/features/skaters/screens/AddSkaterScreen';

export { MergeSkatersScreen as default } from '@/features/skaterProfile/screens/MergeSkatersScreen';

export { ComposeCircularScreen as default } from '@/features/circulars/screens/ComposeCircularScreen';

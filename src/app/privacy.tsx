export { PrivacyNoticeScreen as default } from '@/features/account/screens/PrivacyNoticeScreen';

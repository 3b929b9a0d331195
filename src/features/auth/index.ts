export { requestCode, type SentCode } from './api';
export { CodeForm } from './components/CodeForm';
export { ReceivedCodeLink } from './components/ReceivedCodeLink';

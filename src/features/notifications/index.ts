export { InboxButton } from './components/InboxButton';
export { NotificationHost } from './components/NotificationHost';
export { PushPermissionTip } from './components/PushPermissionTip';

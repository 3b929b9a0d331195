export const notifications = {
  title: 'Notifications',
  openWithUnread: 'Notifications, {{count}} unread',
  unreadCount: '{{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  allMarkedRead: 'All notifications marked as read',
  today: 'Today',
  yesterday: 'Yesterday',
  dismiss: 'Dismiss notification',
  targetUnavailable: 'This is no longer available',
  channelName: 'Entries, events and circulars',
  empty: {
    title: 'Nothing new yet',
    message: 'Club decisions, event changes and circulars will show up here.',
    action: 'Browse events',
  },
  permissionTip: {
    title: 'Notifications are turned off',
    message: 'Turn them on to hear about club decisions and circulars while Rollbook is closed.',
  },
} as const;

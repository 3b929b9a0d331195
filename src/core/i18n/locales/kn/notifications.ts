import type { notifications as englishNotifications } from '../en/notifications';
import type { Translations } from '../translations';

export const notifications: Translations<typeof englishNotifications> = {
  title: 'ಅಧಿಸೂಚನೆಗಳು',
  openWithUnread: 'ಅಧಿಸೂಚನೆಗಳು, ಓದದವು {{count}}',
  unreadCount: 'ಓದದವು: {{count}}',
  unread: 'ಓದಿಲ್ಲ',
  markAllRead: 'ಎಲ್ಲವನ್ನೂ ಓದಿದ್ದೇನೆ',
  allMarkedRead: 'ಎಲ್ಲಾ ಅಧಿಸೂಚನೆಗಳನ್ನು ಓದಿದೆ ಎಂದು ಗುರುತಿಸಲಾಗಿದೆ',
  today: 'ಇಂದು',
  yesterday: 'ನಿನ್ನೆ',
  dismiss: 'ಅಧಿಸೂಚನೆ ಮುಚ್ಚಿ',
  targetUnavailable: 'ಇದು ಈಗ ಲಭ್ಯವಿಲ್ಲ',
  channelName: 'ನೋಂದಣಿಗಳು, ಸ್ಪರ್ಧೆಗಳು ಮತ್ತು ಸುತ್ತೋಲೆಗಳು',
  empty: {
    title: 'ಇನ್ನೂ ಹೊಸದೇನೂ ಇಲ್ಲ',
    message: 'ಕ್ಲಬ್ ನಿರ್ಧಾರಗಳು, ಸ್ಪರ್ಧೆಯ ಬದಲಾವಣೆಗಳು ಮತ್ತು ಸುತ್ತೋಲೆಗಳು ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತವೆ.',
    action: 'ಸ್ಪರ್ಧೆಗಳನ್ನು ನೋಡಿ',
  },
  permissionTip: {
    title: 'ಅಧಿಸೂಚನೆಗಳು ಆಫ್ ಆಗಿವೆ',
    message: 'Rollbook ಮುಚ್ಚಿರುವಾಗಲೂ ಕ್ಲಬ್ ನಿರ್ಧಾರಗಳು ಮತ್ತು ಸುತ್ತೋಲೆಗಳ ಬಗ್ಗೆ ತಿಳಿಯಲು ಅವುಗಳನ್ನು ಆನ್ ಮಾಡಿ.',
  },
};

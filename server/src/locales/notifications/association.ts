import type { NotificationDefinition } from './definition.js';

export const associationNotifications = {
  club_applied: {
    topic: 'approvals',
    targetType: 'club_application',
    en: { title: 'New club to approve', body: '{clubName} has applied to register.' },
    kn: { title: 'ಅನುಮೋದನೆಗೆ ಹೊಸ ಕ್ಲಬ್', body: '{clubName} ಸಂಸ್ಥೆಯಲ್ಲಿ ದಾಖಲಾಗಲು ಅರ್ಜಿ ಸಲ್ಲಿಸಿದೆ.' },
  },
  club_approved: {
    topic: 'approvals',
    targetType: 'club',
    en: { title: 'Club approved', body: '{clubName} can now take members and entries.' },
    kn: { title: 'ಕ್ಲಬ್ ಅನುಮೋದಿಸಲಾಗಿದೆ', body: '{clubName} ಈಗ ಸದಸ್ಯರನ್ನು ಮತ್ತು ನೋಂದಣಿಗಳನ್ನು ಸ್ವೀಕರಿಸಬಹುದು.' },
  },
  club_rejected: {
    topic: 'approvals',
    targetType: 'club',
    en: { title: 'Club application rejected', body: '{clubName} was not approved: {reason}' },
    kn: { title: 'ಕ್ಲಬ್ ಅರ್ಜಿ ತಿರಸ್ಕೃತ', body: '{clubName} ಅನುಮೋದನೆ ಪಡೆಯಲಿಲ್ಲ: {reason}' },
  },
  club_suspended: {
    topic: 'approvals',
    targetType: 'club',
    en: { title: 'Club suspended', body: '{clubName} is suspended: {reason}' },
    kn: { title: 'ಕ್ಲಬ್ ಅಮಾನತುಗೊಂಡಿದೆ', body: '{clubName} ಅಮಾನತುಗೊಂಡಿದೆ: {reason}' },
  },
  club_reinstated: {
    topic: 'approvals',
    targetType: 'club',
    en: { title: 'Club reinstated', body: '{clubName} can take members and entries again.' },
    kn: { title: 'ಕ್ಲಬ್ ಅಮಾನತು ತೆರವಾಗಿದೆ', body: '{clubName} ಮತ್ತೆ ಸದಸ್ಯರನ್ನು ಮತ್ತು ನೋಂದಣಿಗಳನ್ನು ಸ್ವೀಕರಿಸಬಹುದು.' },
  },
  role_granted: {
    topic: 'approvals',
    targetType: 'user',
    en: { title: 'You have a new role', body: 'Open Manage to see what you can now do.' },
    kn: { title: 'ನಿಮಗೆ ಹೊಸ ಪಾತ್ರ ನೀಡಲಾಗಿದೆ', body: 'ನೀವು ಈಗ ಏನು ಮಾಡಬಹುದು ಎಂದು ನೋಡಲು “ನಿರ್ವಹಣೆ” ತೆರೆಯಿರಿ.' },
  },
} satisfies Record<string, NotificationDefinition>;

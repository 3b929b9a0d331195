import type { NotificationDefinition } from './definition.js';

const TITLES = { en: 'Check a parent’s contact', kn: 'ಪೋಷಕರ ಸಂಪರ್ಕ ಪರಿಶೀಲಿಸಿ' };

export const claimNotifications = {
  claim_declined: {
    topic: 'approvals',
    targetType: 'club_memberships',
    en: {
      title: TITLES.en,
      body: 'The person with the contact for {skaterName} says this is not their child. Add the right contact from the roster.',
    },
    kn: {
      title: TITLES.kn,
      body: '{skaterName} ಅವರ ಸಂಪರ್ಕ ಹೊಂದಿರುವವರು ಇದು ತಮ್ಮ ಮಗು ಅಲ್ಲ ಎಂದಿದ್ದಾರೆ. ಸದಸ್ಯರ ಪಟ್ಟಿಯಲ್ಲಿ ಸರಿಯಾದ ಸಂಪರ್ಕ ಸೇರಿಸಿ.',
    },
  },
  claim_failed: {
    topic: 'approvals',
    targetType: 'club_memberships',
    en: {
      title: TITLES.en,
      body: 'The person with the contact for {skaterName} gave a wrong date of birth five times. Check the date, then add the contact again from the roster.',
    },
    kn: {
      title: TITLES.kn,
      body: '{skaterName} ಅವರ ಸಂಪರ್ಕ ಹೊಂದಿರುವವರು ಐದು ಬಾರಿ ತಪ್ಪು ಹುಟ್ಟಿದ ದಿನಾಂಕ ನೀಡಿದ್ದಾರೆ. ದಿನಾಂಕ ಪರಿಶೀಲಿಸಿ, ಸದಸ್ಯರ ಪಟ್ಟಿಯಲ್ಲಿ ಸಂಪರ್ಕವನ್ನು ಮತ್ತೆ ಸೇರಿಸಿ.',
    },
  },
  claim_account_deleted: {
    topic: 'approvals',
    targetType: 'club_memberships',
    en: {
      title: TITLES.en,
      body: 'The account with the contact for {skaterName} was deleted. Add a contact from the roster, or delete the skater.',
    },
    kn: {
      title: TITLES.kn,
      body: '{skaterName} ಅವರ ಸಂಪರ್ಕ ಹೊಂದಿದ್ದ ಖಾತೆಯನ್ನು ಅಳಿಸಲಾಗಿದೆ. ಸದಸ್ಯರ ಪಟ್ಟಿಯಲ್ಲಿ ಸಂಪರ್ಕ ಸೇರಿಸಿ, ಅಥವಾ ಸ್ಕೇಟರ್ ಅನ್ನು ಅಳಿಸಿ.',
    },
  },
} satisfies Record<string, NotificationDefinition>;

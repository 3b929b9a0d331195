import type { ErrorDefinition } from './definition.js';

export const approvalErrors = {
  already_reminded: {
    status: 409,
    en: 'A reminder was already sent today. You can send another tomorrow.',
    kn: 'ಇಂದು ಈಗಾಗಲೇ ಜ್ಞಾಪನೆ ಕಳುಹಿಸಲಾಗಿದೆ. ನಾಳೆ ಮತ್ತೆ ಕಳುಹಿಸಬಹುದು.',
  },
  no_members_to_remind: {
    status: 409,
    en: 'No more members can enter this event',
    kn: 'ಈ ಸ್ಪರ್ಧೆಗೆ ನೋಂದಾಯಿಸಬಹುದಾದ ಸದಸ್ಯರು ಯಾರೂ ಉಳಿದಿಲ್ಲ',
  },
} satisfies Record<string, ErrorDefinition>;

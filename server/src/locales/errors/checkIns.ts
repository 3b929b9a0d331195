import type { ErrorDefinition } from './definition.js';

export const checkInErrors = {
  already_checked_in: { status: 409, en: 'Already checked in', kn: 'ಈಗಾಗಲೇ ಹಾಜರಾಗಿದ್ದಾರೆ' },
  entry_not_confirmed: {
    status: 409,
    en: 'Only a confirmed entry can be checked in',
    kn: 'ದೃಢಪಟ್ಟ ನೋಂದಣಿಗೆ ಮಾತ್ರ ಹಾಜರಾತಿ ದಾಖಲಿಸಬಹುದು',
  },
  check_in_closed: {
    status: 409,
    en: 'This event has ended or was cancelled',
    kn: 'ಈ ಸ್ಪರ್ಧೆ ಮುಗಿದಿದೆ ಅಥವಾ ರದ್ದಾಗಿದೆ',
  },
} satisfies Record<string, ErrorDefinition>;

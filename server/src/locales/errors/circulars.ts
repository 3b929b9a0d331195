import type { ErrorDefinition } from './definition.js';

export const circularErrors = {
  circular_retracted: {
    status: 409,
    en: 'This circular was retracted and cannot be corrected',
    kn: 'ಈ ಸುತ್ತೋಲೆಯನ್ನು ಹಿಂಪಡೆಯಲಾಗಿದೆ. ಇದನ್ನು ತಿದ್ದಲು ಆಗುವುದಿಲ್ಲ.',
  },
  circular_version_stale: {
    status: 409,
    en: 'Someone else corrected this circular while you were editing',
    kn: 'ನೀವು ತಿದ್ದುತ್ತಿರುವಾಗ ಬೇರೊಬ್ಬರು ಈ ಸುತ್ತೋಲೆಯನ್ನು ತಿದ್ದಿದ್ದಾರೆ',
  },
} satisfies Record<string, ErrorDefinition>;

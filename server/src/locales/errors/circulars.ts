import type { ErrorDefinition } from './definition.js';

export const circularErrors = {
  circular_retracted: {
    status: 409,
    en: 'This circular was retracted and cannot be corrected',
    kn: 'ಈ ಸುತ್ತೋಲೆಯನ್ನು ಹಿಂಪಡೆಯಲಾಗಿದೆ. ಇದನ್ನು ತಿದ್ದಲು ಆಗುವುದಿಲ್ಲ.',
  },
} satisfies Record<string, ErrorDefinition>;

import type { ErrorDefinition } from './definition.js';

export const fieldErrors = {
  field_required: { status: 400, en: 'This is required', kn: 'ಇದು ಕಡ್ಡಾಯ' },
  field_invalid: { status: 400, en: 'This value is not valid', kn: 'ಈ ಮಾಹಿತಿ ಸರಿಯಿಲ್ಲ' },
  field_too_small: { status: 400, en: 'The minimum is {limit}', kn: 'ಕನಿಷ್ಠ ಮಿತಿ {limit}' },
  field_too_large: { status: 400, en: 'The limit is {limit}', kn: 'ಗರಿಷ್ಠ ಮಿತಿ {limit}' },
  text_length: {
    status: 400,
    en: 'Use {minLength} to {maxLength} characters',
    kn: '{minLength} ರಿಂದ {maxLength} ಅಕ್ಷರಗಳನ್ನು ಬಳಸಿ',
  },
  text_unsupported: {
    status: 400,
    en: 'This contains characters that cannot be saved. Type it again.',
    kn: 'ಇದರಲ್ಲಿ ಉಳಿಸಲಾಗದ ಅಕ್ಷರಗಳಿವೆ. ಮತ್ತೆ ಟೈಪ್ ಮಾಡಿ.',
  },
  name_without_letters: {
    status: 400,
    en: 'A name needs at least one letter',
    kn: 'ಹೆಸರಿನಲ್ಲಿ ಕನಿಷ್ಠ ಒಂದು ಅಕ್ಷರ ಇರಬೇಕು',
  },
  date_invalid: { status: 400, en: 'Enter a valid date', kn: 'ಸರಿಯಾದ ದಿನಾಂಕ ನಮೂದಿಸಿ' },
  contact_invalid: {
    status: 400,
    en: 'Enter a 10-digit Indian mobile number or an e-mail address',
    kn: '10 ಅಂಕಿಯ ಭಾರತೀಯ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಅಥವಾ ಇ-ಮೇಲ್ ವಿಳಾಸ ನಮೂದಿಸಿ',
  },
  phone_invalid: {
    status: 400,
    en: 'Enter a mobile number, or a landline with its STD code',
    kn: 'ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಅಥವಾ STD ಕೋಡ್ ಸಹಿತ ದೂರವಾಣಿ ಸಂಖ್ಯೆ ನಮೂದಿಸಿ',
  },
  email_invalid: { status: 400, en: 'Enter a valid e-mail address', kn: 'ಸರಿಯಾದ ಇ-ಮೇಲ್ ವಿಳಾಸ ನಮೂದಿಸಿ' },
} satisfies Record<string, ErrorDefinition>;

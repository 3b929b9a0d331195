import type { ErrorDefinition } from './definition.js';

export const requestErrors = {
  invalid_input: { status: 400, en: 'Some details need correcting', kn: 'ಕೆಲವು ವಿವರಗಳನ್ನು ಸರಿಪಡಿಸಬೇಕು' },
  malformed_request: {
    status: 400,
    en: 'The request could not be read. Please try again.',
    kn: 'ವಿನಂತಿಯನ್ನು ಓದಲು ಆಗಲಿಲ್ಲ. ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
  },
  invalid_session: { status: 401, en: 'Please sign in again', kn: 'ದಯವಿಟ್ಟು ಮತ್ತೆ ಸೈನ್ ಇನ್ ಮಾಡಿ' },
  forbidden: { status: 403, en: 'You do not have access to this', kn: 'ಇದಕ್ಕೆ ನಿಮಗೆ ಅನುಮತಿ ಇಲ್ಲ' },
  not_found: { status: 404, en: 'This is no longer available', kn: 'ಇದು ಈಗ ಲಭ್ಯವಿಲ್ಲ' },
  already_created: { status: 409, en: 'This was already saved', kn: 'ಇದನ್ನು ಈಗಾಗಲೇ ಉಳಿಸಲಾಗಿದೆ' },
  already_decided: {
    status: 409,
    en: 'This request is no longer waiting for a decision',
    kn: 'ಈ ವಿನಂತಿ ಈಗ ನಿರ್ಧಾರಕ್ಕಾಗಿ ಕಾಯುತ್ತಿಲ್ಲ',
  },
  body_too_large: {
    status: 413,
    en: 'This is too large to send. The limit is {limit}.',
    kn: 'ಇದು ತುಂಬಾ ದೊಡ್ಡದಾಗಿದೆ. ಗರಿಷ್ಠ ಗಾತ್ರ {limit}.',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    kn: 'ನಮ್ಮ ಕಡೆ ಏನೋ ತೊಂದರೆಯಾಗಿದೆ. ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
  },
  service_unavailable: {
    status: 503,
    en: 'Rollbook is unavailable for a moment. Please try again.',
    kn: 'Rollbook ಸದ್ಯಕ್ಕೆ ಲಭ್ಯವಿಲ್ಲ. ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
  },
} satisfies Record<string, ErrorDefinition>;

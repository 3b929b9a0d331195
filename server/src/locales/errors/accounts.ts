import type { ErrorDefinition } from './definition.js';

export const accountErrors = {
  code_incorrect: {
    status: 400,
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
    kn: 'ಈ ಕೋಡ್ ತಪ್ಪಾಗಿದೆ ಅಥವಾ ಅದರ ಅವಧಿ ಮುಗಿದಿದೆ. ಪರಿಶೀಲಿಸಿ, ಅಥವಾ ಹೊಸ ಕೋಡ್ ಕೇಳಿ.',
  },
  sms_unavailable: {
    status: 400,
    en: 'Codes cannot be sent by SMS. Use an e-mail address.',
    kn: 'SMS ಮೂಲಕ ಕೋಡ್ ಕಳುಹಿಸಲು ಆಗುವುದಿಲ್ಲ. ಇ-ಮೇಲ್ ವಿಳಾಸ ಬಳಸಿ.',
  },
  retry_in_seconds: {
    status: 429,
    en: 'Please wait {secondCount} s and try again',
    kn: '{secondCount} ಸೆಕೆಂಡ್ ನಂತರ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ',
  },
  retry_in_minutes: {
    status: 429,
    en: 'Too many attempts. Try again in {minuteCount} minutes.',
    kn: 'ಹಲವು ಬಾರಿ ಪ್ರಯತ್ನಿಸಿದ್ದೀರಿ. {minuteCount} ನಿಮಿಷದ ನಂತರ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
  },
  retry_in_hours: {
    status: 429,
    en: 'Too many attempts. Try again in {hourCount} hours.',
    kn: 'ಹಲವು ಬಾರಿ ಪ್ರಯತ್ನಿಸಿದ್ದೀರಿ. {hourCount} ಗಂಟೆಯ ನಂತರ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
  },
  sms_limit_reached: {
    status: 429,
    en: 'Too many codes were sent by SMS today. Try again later, or use your e-mail address.',
    kn: 'ಇಂದು SMS ಮೂಲಕ ಕಳುಹಿಸಬಹುದಾದ ಕೋಡ್‌ಗಳ ಮಿತಿ ಮುಗಿದಿದೆ. ನಂತರ ಪ್ರಯತ್ನಿಸಿ, ಅಥವಾ ನಿಮ್ಮ ಇ-ಮೇಲ್ ವಿಳಾಸ ಬಳಸಿ.',
  },
  code_not_sent: {
    status: 503,
    en: 'We could not send the code. Please try again.',
    kn: 'ಕೋಡ್ ಕಳುಹಿಸಲು ಆಗಲಿಲ್ಲ. ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
  },
  contact_taken: {
    status: 409,
    en: 'Another Rollbook account already signs in with this. Use a different one.',
    kn: 'ಇದನ್ನು ಈಗಾಗಲೇ ಬೇರೊಂದು Rollbook ಖಾತೆ ಬಳಸುತ್ತಿದೆ. ಬೇರೆಯದನ್ನು ನಮೂದಿಸಿ.',
  },
  last_contact: {
    status: 409,
    en: 'This is your only way to sign in, so it cannot be removed',
    kn: 'ಸೈನ್ ಇನ್ ಮಾಡಲು ನಿಮಗಿರುವ ದಾರಿ ಇದೊಂದೇ, ಆದ್ದರಿಂದ ತೆಗೆದುಹಾಕಲು ಆಗುವುದಿಲ್ಲ',
  },
  recovery_contact_in_use: {
    status: 409,
    en: 'The account with this contact has skaters or a staff role. Move the skaters to it instead.',
    kn: 'ಈ ಸಂಪರ್ಕದ ಖಾತೆಯಲ್ಲಿ ಸ್ಕೇಟರ್‌ಗಳು ಅಥವಾ ಸಿಬ್ಬಂದಿ ಪಾತ್ರ ಇದೆ. ಬದಲಿಗೆ ಸ್ಕೇಟರ್‌ಗಳನ್ನು ಆ ಖಾತೆಗೆ ವರ್ಗಾಯಿಸಿ.',
  },
  phone_verification_required: {
    status: 409,
    en: 'Add your mobile number with a code instead',
    kn: 'ಬದಲಿಗೆ ಕೋಡ್ ಮೂಲಕ ನಿಮ್ಮ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಸೇರಿಸಿ',
  },
} satisfies Record<string, ErrorDefinition>;

import type { ErrorDefinition } from './definition.js';

export const claimErrors = {
  claim_dob_incorrect: {
    status: 400,
    en: 'The club has a different date of birth. Tries left: {remainingCount}',
    kn: 'ಕ್ಲಬ್ ಬಳಿ ಬೇರೆ ಹುಟ್ಟಿದ ದಿನಾಂಕ ಇದೆ. ಉಳಿದ ಪ್ರಯತ್ನಗಳು: {remainingCount}',
  },
  claim_detached: {
    status: 409,
    en: 'The date did not match five times. If this is your child, ask {clubName} to check the details and add your contact again.',
    kn: 'ದಿನಾಂಕ ಐದು ಬಾರಿ ಹೊಂದಲಿಲ್ಲ. ಇದು ನಿಮ್ಮ ಮಗುವಾಗಿದ್ದರೆ, ವಿವರ ಪರಿಶೀಲಿಸಿ ನಿಮ್ಮ ಸಂಪರ್ಕವನ್ನು ಮತ್ತೆ ಸೇರಿಸಲು {clubName} ಕ್ಲಬ್ ಅನ್ನು ಕೇಳಿ.',
  },
  member_exists: {
    status: 409,
    en: 'This club already has a skater with this name and date of birth',
    kn: 'ಈ ಹೆಸರು ಮತ್ತು ಹುಟ್ಟಿದ ದಿನಾಂಕದ ಸ್ಕೇಟರ್ ಈಗಾಗಲೇ ಈ ಕ್ಲಬ್‌ನಲ್ಲಿದ್ದಾರೆ',
  },
  member_exists_elsewhere: {
    status: 409,
    en: 'A skater with this name and date of birth is already registered outside this club. Their parent can ask to join from the app.',
    kn: 'ಈ ಹೆಸರು ಮತ್ತು ಹುಟ್ಟಿದ ದಿನಾಂಕದ ಸ್ಕೇಟರ್ ಈಗಾಗಲೇ ಈ ಕ್ಲಬ್‌ನ ಹೊರಗೆ ದಾಖಲಾಗಿದ್ದಾರೆ. ಅವರ ಪೋಷಕರು ಆ್ಯಪ್‌ನಿಂದ ಸೇರಲು ವಿನಂತಿಸಬಹುದು.',
  },
  member_unclaimed: {
    status: 409,
    en: 'No parent has claimed this skater, so they cannot be without a club. Delete the skater instead.',
    kn: 'ಈ ಸ್ಕೇಟರ್ ಅನ್ನು ಪೋಷಕರು ಖಾತೆಗೆ ಸೇರಿಸಿಲ್ಲ, ಹಾಗಾಗಿ ಅವರು ಕ್ಲಬ್ ಇಲ್ಲದೆ ಇರಲಾಗದು. ಬದಲಿಗೆ ಸ್ಕೇಟರ್ ಅನ್ನು ಅಳಿಸಿ.',
  },
  skater_already_claimed: {
    status: 409,
    en: 'A parent has already claimed this skater',
    kn: 'ಪೋಷಕರು ಈ ಸ್ಕೇಟರ್ ಅನ್ನು ಈಗಾಗಲೇ ತಮ್ಮ ಖಾತೆಗೆ ಸೇರಿಸಿದ್ದಾರೆ',
  },
} satisfies Record<string, ErrorDefinition>;

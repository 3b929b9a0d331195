import type { onboarding as englishOnboarding } from '../en/onboarding';
import type { Translations } from '../translations';

export const onboarding: Translations<typeof englishOnboarding> = {
  title: 'Rollbook ಗೆ ಸ್ವಾಗತ',
  roleQuestion: 'ನಿಮ್ಮ ಪಾತ್ರ ಯಾವುದು?',
  roleRequired: 'ಪೋಷಕರು ಅಥವಾ ಸ್ಕೇಟರ್ ಆರಿಸಿ',
  roleDescription: { parent: 'ನನ್ನ ಮಕ್ಕಳನ್ನು ಸ್ಪರ್ಧೆಗಳಿಗೆ ನೋಂದಾಯಿಸುತ್ತೇನೆ', skater: 'ನನಗೆ 18 ತುಂಬಿದೆ, ನಾನೇ ಸ್ಕೇಟ್ ಮಾಡುತ್ತೇನೆ' },
  staffNote: 'ತರಬೇತುದಾರರೇ ಅಥವಾ ಅಧಿಕಾರಿಯೇ? ಯಾವುದಾದರೂ ಒಂದನ್ನು ಆರಿಸಿ. ನಿಮ್ಮ ಸಿಬ್ಬಂದಿ ಪಾತ್ರವನ್ನು ರಾಜ್ಯ ಸಂಸ್ಥೆ ನೀಡುತ್ತದೆ.',
  name: 'ನಿಮ್ಮ ಹೆಸರು',
  nameHint: 'ಮಗುವಿನ ಹೆಸರಲ್ಲ, ನಿಮ್ಮದೇ ಹೆಸರು.',
  signOut: 'ಬೇರೆ ಸಂಖ್ಯೆ ಅಥವಾ ಇ-ಮೇಲ್ ಬಳಸಿ',
  firstSteps: {
    title: 'ನೋಂದಾಯಿಸುವ ಮುನ್ನ',
    findClub: '{{name}} ಅವರಿಗೆ ಕ್ಲಬ್ ಹುಡುಕಿ',
    findClubHint: 'ನೋಂದಣಿ ಕ್ಲಬ್ ಮೂಲಕ ನಡೆಯುತ್ತದೆ',
  },
};

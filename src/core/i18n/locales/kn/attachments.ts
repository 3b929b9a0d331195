import type { attachments as englishAttachments } from '../en/attachments';
import type { Translations } from '../translations';

export const attachments: Translations<typeof englishAttachments> = {
  type: { pdf: 'PDF', image: 'ಚಿತ್ರ', link: 'ವೆಬ್ ಲಿಂಕ್' },
  offline: 'ಇಂಟರ್ನೆಟ್ ಬಂದ ನಂತರ ಲಗತ್ತುಗಳನ್ನು ತೆರೆಯಬಹುದು.',
  unavailable: 'ಈ ಲಗತ್ತು ಈಗ ಲಭ್ಯವಿಲ್ಲ',
  add: 'ಲಗತ್ತು ಸೇರಿಸಿ',
  remove: '{{name}} ತೆಗೆದುಹಾಕಿ',
  limits: 'ಗರಿಷ್ಠ {{maxCount}} ಫೈಲ್ ಅಥವಾ ಲಿಂಕ್. ಒಂದು ಫೈಲ್ 10 MB ವರೆಗೆ ಇರಬಹುದು.',
  source: { pdf: 'PDF ಆರಿಸಿ', camera: 'ಪುಟದ ಫೋಟೋ ತೆಗೆಯಿರಿ', library: 'ಚಿತ್ರ ಆರಿಸಿ', link: 'ವೆಬ್ ಲಿಂಕ್ ಸೇರಿಸಿ' },
  title: { label: 'ಲಗತ್ತಿನ ಶೀರ್ಷಿಕೆ', hint: 'ಓದುಗರಿಗೆ ಲಗತ್ತುಗಳ ಪಟ್ಟಿಯಲ್ಲಿ ಇದು ಕಾಣುತ್ತದೆ.' },
  attach: 'ಲಗತ್ತಿಸಿ',
  rename: 'ಲಗತ್ತಿನ ಶೀರ್ಷಿಕೆ ಬದಲಿಸಿ',
  formRestored: 'ನಿಮ್ಮ ಫಾರ್ಮ್ ಮರಳಿ ಬಂದಿದೆ. ಫೈಲ್ ಅನ್ನು ಮತ್ತೆ ಆರಿಸಿ.',
  pageName: 'ಪುಟ {{pageNumber}}',
  uploading: '{{size}} ಅಪ್‌ಲೋಡ್ ಆಗುತ್ತಿದೆ…',
  pickFailure: {
    permission_denied: 'ಕ್ಯಾಮೆರಾ ಬಳಸಲು Rollbook ಗೆ ಅನುಮತಿ ನೀಡಿ, ಅಥವಾ ಫೈಲ್ ಆರಿಸಿ.',
    too_large: 'ಈ ಫೈಲ್ ತುಂಬಾ ದೊಡ್ಡದಾಗಿದೆ. ಗರಿಷ್ಠ ಗಾತ್ರ 10 MB.',
    unreadable: 'ಆ ಫೈಲ್ ತೆರೆಯಲು ಆಗಲಿಲ್ಲ. ಬೇರೆ ಫೈಲ್ ಆರಿಸಿ.',
  },
  link: {
    address: 'ವೆಬ್ ವಿಳಾಸ',
    invalid: 'ಫೈಲ್ ಹೆಸರಲ್ಲ, https:// ನಿಂದ ಆರಂಭವಾಗುವ ವೆಬ್ ವಿಳಾಸ ನಮೂದಿಸಿ',
    submit: 'ಲಿಂಕ್ ಸೇರಿಸಿ',
  },
};

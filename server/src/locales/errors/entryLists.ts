import type { ErrorDefinition } from './definition.js';

export const entryListErrors = {
  chest_numbers_assigned: {
    status: 409,
    en: 'Chest numbers were already assigned for this event',
    kn: 'ಈ ಸ್ಪರ್ಧೆಗೆ ಚೆಸ್ಟ್ ಸಂಖ್ಯೆಗಳನ್ನು ಈಗಾಗಲೇ ನೀಡಲಾಗಿದೆ',
  },
  chest_numbers_possibly_issued: {
    status: 409,
    en: 'Records were restored from a backup, so lower numbers may already be in use. Start at {minNumber} or higher, above any number you gave out.',
    kn: 'ದಾಖಲೆಗಳನ್ನು ಬ್ಯಾಕಪ್‌ನಿಂದ ಮರುಸ್ಥಾಪಿಸಲಾಗಿದೆ, ಆದ್ದರಿಂದ ಕಡಿಮೆ ಸಂಖ್ಯೆಗಳು ಈಗಾಗಲೇ ಬಳಕೆಯಲ್ಲಿರಬಹುದು. {minNumber} ಅಥವಾ ಹೆಚ್ಚಿನ, ನೀವು ಈಗಾಗಲೇ ನೀಡಿದ ಸಂಖ್ಯೆಗಳಿಗಿಂತ ಮೇಲಿನ ಸಂಖ್ಯೆಯಿಂದ ಆರಂಭಿಸಿ.',
  },
  no_confirmed_entries: {
    status: 409,
    en: 'This event has no confirmed entries yet',
    kn: 'ಈ ಸ್ಪರ್ಧೆಯಲ್ಲಿ ದೃಢಪಟ್ಟ ನೋಂದಣಿಗಳು ಇನ್ನೂ ಇಲ್ಲ',
  },
} satisfies Record<string, ErrorDefinition>;

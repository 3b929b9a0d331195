import type { ErrorDefinition } from './definition.js';

export const entryListErrors = {
  chest_numbers_assigned: {
    status: 409,
    en: 'Chest numbers were already assigned for this event',
    kn: 'ಈ ಸ್ಪರ್ಧೆಗೆ ಚೆಸ್ಟ್ ಸಂಖ್ಯೆಗಳನ್ನು ಈಗಾಗಲೇ ನೀಡಲಾಗಿದೆ',
  },
  no_confirmed_entries: {
    status: 409,
    en: 'This event has no confirmed entries yet',
    kn: 'ಈ ಸ್ಪರ್ಧೆಯಲ್ಲಿ ದೃಢಪಟ್ಟ ನೋಂದಣಿಗಳು ಇನ್ನೂ ಇಲ್ಲ',
  },
} satisfies Record<string, ErrorDefinition>;

import type { ErrorDefinition } from './definition.js';

export const eventErrors = {
  age_range_reversed: {
    status: 400,
    en: 'The oldest age cannot be below the youngest',
    kn: 'ಗರಿಷ್ಠ ವಯಸ್ಸು ಕನಿಷ್ಠ ವಯಸ್ಸಿಗಿಂತ ಕಡಿಮೆ ಇರಬಾರದು',
  },
  category_code_repeated: {
    status: 400,
    en: 'Two categories have the same code',
    kn: 'ಎರಡು ವಿಭಾಗಗಳಿಗೆ ಒಂದೇ ಕೋಡ್ ಇದೆ',
  },
  end_before_start: {
    status: 400,
    en: 'The last day cannot be before the first day',
    kn: 'ಮುಕ್ತಾಯದ ದಿನ ಆರಂಭದ ದಿನಕ್ಕಿಂತ ಮುಂಚೆ ಇರಬಾರದು',
  },
  deadline_after_event: {
    status: 400,
    en: 'Entries must close by the last day of the event',
    kn: 'ಸ್ಪರ್ಧೆಯ ಮುಕ್ತಾಯದ ದಿನದೊಳಗೆ ನೋಂದಣಿ ಮುಗಿಯಬೇಕು',
  },
  event_needs_category: { status: 409, en: 'Add at least one category', kn: 'ಕನಿಷ್ಠ ಒಂದು ವಿಭಾಗ ಸೇರಿಸಿ' },
  event_needs_future_deadline: {
    status: 409,
    en: 'Move the entry deadline to the future first',
    kn: 'ಮೊದಲು ನೋಂದಣಿಯ ಕೊನೆಯ ದಿನವನ್ನು ಮುಂದೂಡಿ',
  },
  event_fee_unavailable: {
    status: 409,
    en: 'No payment gateway is set up. Collect the fee by UPI, or make the event free.',
    kn: 'ಪಾವತಿ ಗೇಟ್‌ವೇ ಇಲ್ಲ. ಶುಲ್ಕವನ್ನು UPI ಮೂಲಕ ಪಡೆಯಿರಿ, ಅಥವಾ ಸ್ಪರ್ಧೆಯನ್ನು ಉಚಿತಗೊಳಿಸಿ.',
  },
  event_not_published: { status: 409, en: 'This event is not published', kn: 'ಈ ಸ್ಪರ್ಧೆ ಪ್ರಕಟವಾಗಿಲ್ಲ' },
  event_not_draft: {
    status: 409,
    en: 'Only a draft can be deleted. Cancel this event instead.',
    kn: 'ಕರಡನ್ನು ಮಾತ್ರ ಅಳಿಸಬಹುದು. ಬದಲಿಗೆ ಈ ಸ್ಪರ್ಧೆಯನ್ನು ರದ್ದುಮಾಡಿ.',
  },
  event_cancelled: { status: 409, en: 'This event was cancelled', kn: 'ಈ ಸ್ಪರ್ಧೆ ರದ್ದಾಗಿದೆ' },
  event_ended: {
    status: 409,
    en: 'This event has ended. Only a state administrator can cancel or postpone it.',
    kn: 'ಈ ಸ್ಪರ್ಧೆ ಮುಗಿದಿದೆ. ರಾಜ್ಯ ನಿರ್ವಾಹಕರು ಮಾತ್ರ ಇದನ್ನು ರದ್ದುಮಾಡಬಹುದು ಅಥವಾ ಮುಂದೂಡಬಹುದು.',
  },
  event_ended_unconfirmed: {
    status: 409,
    en: 'This event has ended. Check its date and check-ins, then confirm again.',
    kn: 'ಈ ಸ್ಪರ್ಧೆ ಮುಗಿದಿದೆ. ಅದರ ದಿನಾಂಕ ಮತ್ತು ಹಾಜರಾತಿ ನೋಡಿ, ಮತ್ತೆ ದೃಢೀಕರಿಸಿ.',
  },
  event_version_stale: {
    status: 409,
    en: 'Someone else changed this event while you were editing',
    kn: 'ನೀವು ತಿದ್ದುತ್ತಿರುವಾಗ ಬೇರೊಬ್ಬರು ಈ ಸ್ಪರ್ಧೆಯನ್ನು ಬದಲಿಸಿದ್ದಾರೆ',
  },
  event_edit_breaks_entries: {
    status: 409,
    en: 'With this change these skaters would no longer fit their categories: {skaterNames}',
    kn: 'ಈ ಬದಲಾವಣೆಯಿಂದ ಈ ಸ್ಕೇಟರ್‌ಗಳು ತಮ್ಮ ವಿಭಾಗಗಳಿಗೆ ಅರ್ಹರಾಗಿರುವುದಿಲ್ಲ: {skaterNames}',
  },
  event_limit_breaks_entries: {
    status: 409,
    en: 'These skaters have already entered more categories than that: {skaterNames}',
    kn: 'ಈ ಸ್ಕೇಟರ್‌ಗಳು ಈಗಾಗಲೇ ಅದಕ್ಕಿಂತ ಹೆಚ್ಚು ವಿಭಾಗಗಳಿಗೆ ನೋಂದಾಯಿಸಿದ್ದಾರೆ: {skaterNames}',
  },
} satisfies Record<string, ErrorDefinition>;

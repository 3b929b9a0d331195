import type { ErrorDefinition } from './definition.js';

export const transferErrors = {
  upi_id_invalid: {
    status: 400,
    en: 'Enter a UPI ID such as name@bank',
    kn: 'name@bank ಮಾದರಿಯ UPI ID ನಮೂದಿಸಿ',
  },
  reference_invalid: {
    status: 400,
    en: 'Enter the 12-digit number from the payment’s details: “UPI transaction ID” in Google Pay, “UTR” in PhonePe, “UPI Ref No” in Paytm',
    kn: 'ಪಾವತಿಯ ವಿವರದಲ್ಲಿರುವ 12 ಅಂಕಿಯ ಸಂಖ್ಯೆ ನಮೂದಿಸಿ: Google Pay ನಲ್ಲಿ “UPI transaction ID”, PhonePe ನಲ್ಲಿ “UTR”, Paytm ನಲ್ಲಿ “UPI Ref No”',
  },
  reference_taken: {
    status: 409,
    en: 'This reference is already recorded. Check the number in your UPI app, or contact the organizer.',
    kn: 'ಈ ಉಲ್ಲೇಖ ಸಂಖ್ಯೆ ಈಗಾಗಲೇ ದಾಖಲಾಗಿದೆ. ನಿಮ್ಮ UPI ಆ್ಯಪ್‌ನಲ್ಲಿ ಸಂಖ್ಯೆಯನ್ನು ಪರಿಶೀಲಿಸಿ, ಅಥವಾ ಆಯೋಜಕರನ್ನು ಸಂಪರ್ಕಿಸಿ.',
  },
  transfer_spans_events: {
    status: 409,
    en: 'Pay for each event separately',
    kn: 'ಪ್ರತಿ ಸ್ಪರ್ಧೆಗೂ ಪ್ರತ್ಯೇಕವಾಗಿ ಪಾವತಿಸಿ',
  },
  transfer_not_accepted: {
    status: 409,
    en: 'This event does not take its fee by UPI transfer. If you have paid, contact the organizer.',
    kn: 'ಈ ಸ್ಪರ್ಧೆಯ ಶುಲ್ಕವನ್ನು UPI ವರ್ಗಾವಣೆಯ ಮೂಲಕ ಪಡೆಯುವುದಿಲ್ಲ. ಪಾವತಿಸಿದ್ದರೆ ಆಯೋಜಕರನ್ನು ಸಂಪರ್ಕಿಸಿ.',
  },
  transfer_required: {
    status: 409,
    en: 'This event takes its fee by UPI transfer. If you see no UPI ID, update Rollbook.',
    kn: 'ಈ ಸ್ಪರ್ಧೆಯ ಶುಲ್ಕವನ್ನು UPI ವರ್ಗಾವಣೆಯ ಮೂಲಕ ಪಾವತಿಸಬೇಕು. UPI ID ಕಾಣದಿದ್ದರೆ Rollbook ಅಪ್‌ಡೇಟ್ ಮಾಡಿ.',
  },
  transfer_already_reported: {
    status: 409,
    en: 'A payment for this entry is already being verified. Do not pay again.',
    kn: 'ಈ ನೋಂದಣಿಯ ಪಾವತಿಯನ್ನು ಈಗಾಗಲೇ ಪರಿಶೀಲಿಸಲಾಗುತ್ತಿದೆ. ಮತ್ತೆ ಪಾವತಿಸಬೇಡಿ.',
  },
  transfer_report_closed: {
    status: 409,
    en: 'The time to report this payment has passed. Contact the organizer.',
    kn: 'ಈ ಪಾವತಿಯನ್ನು ತಿಳಿಸುವ ಸಮಯ ಮುಗಿದಿದೆ. ಆಯೋಜಕರನ್ನು ಸಂಪರ್ಕಿಸಿ.',
  },
  transfer_already_decided: {
    status: 409,
    en: 'An organizer has already decided on this payment',
    kn: 'ಆಯೋಜಕರು ಈ ಪಾವತಿಯ ಬಗ್ಗೆ ಈಗಾಗಲೇ ನಿರ್ಧರಿಸಿದ್ದಾರೆ',
  },
  transfer_changed: {
    status: 409,
    en: 'The payer has corrected the reference. Check the new one.',
    kn: 'ಪಾವತಿಸಿದವರು ಉಲ್ಲೇಖ ಸಂಖ್ಯೆಯನ್ನು ತಿದ್ದಿದ್ದಾರೆ. ಹೊಸ ಸಂಖ್ಯೆಯನ್ನು ಪರಿಶೀಲಿಸಿ.',
  },
  transfer_not_received: {
    status: 409,
    en: 'Only a payment that was marked received can be reversed',
    kn: 'ಬಂದಿದೆ ಎಂದು ಗುರುತಿಸಿದ ಪಾವತಿಯನ್ನು ಮಾತ್ರ ಹಿಂಪಡೆಯಬಹುದು',
  },
  transfer_refunded: {
    status: 409,
    en: 'Money from this payment was refunded, so it cannot be reversed',
    kn: 'ಈ ಪಾವತಿಯ ಹಣ ಮರುಪಾವತಿಯಾಗಿರುವುದರಿಂದ ಇದನ್ನು ಹಿಂಪಡೆಯಲು ಆಗುವುದಿಲ್ಲ',
  },
  transfer_checked_in: {
    status: 409,
    en: 'A skater of this payment has checked in, so it cannot be reversed',
    kn: 'ಈ ಪಾವತಿಯ ಸ್ಕೇಟರ್ ಹಾಜರಾಗಿರುವುದರಿಂದ ಇದನ್ನು ಹಿಂಪಡೆಯಲು ಆಗುವುದಿಲ್ಲ',
  },
  reinstatement_event_ended: {
    status: 409,
    en: 'The event has ended, so this entry cannot be reinstated',
    kn: 'ಸ್ಪರ್ಧೆ ಮುಗಿದಿರುವುದರಿಂದ ಈ ನೋಂದಣಿಯನ್ನು ಮರುಸ್ಥಾಪಿಸಲು ಆಗುವುದಿಲ್ಲ',
  },
  reinstatement_superseded: {
    status: 409,
    en: 'The skater has another entry in this event. Use that one.',
    kn: 'ಈ ಸ್ಪರ್ಧೆಗೆ ಈ ಸ್ಕೇಟರ್ ಅವರ ಬೇರೆ ನೋಂದಣಿ ಇದೆ. ಅದನ್ನೇ ಬಳಸಿ.',
  },
  reinstatement_ineligible: {
    status: 409,
    en: 'The skater no longer fits this entry’s club or categories',
    kn: 'ಈ ನೋಂದಣಿಯ ಕ್ಲಬ್ ಅಥವಾ ವಿಭಾಗಗಳಿಗೆ ಸ್ಕೇಟರ್ ಈಗ ಅರ್ಹರಲ್ಲ',
  },
  reinstatement_needs_payment: {
    status: 409,
    en: 'This entry has no late payment that still waits for its refund',
    kn: 'ಈ ನೋಂದಣಿಗೆ ಮರುಪಾವತಿಗೆ ಕಾಯುತ್ತಿರುವ ತಡವಾದ ಪಾವತಿ ಇಲ್ಲ',
  },
  cash_after_late_payment: {
    status: 409,
    en: 'This entry’s online payment arrived late. Reinstate the entry instead of taking cash.',
    kn: 'ಈ ನೋಂದಣಿಯ ಆನ್‌ಲೈನ್ ಪಾವತಿ ತಡವಾಗಿ ಬಂದಿದೆ. ನಗದು ಪಡೆಯುವ ಬದಲು ನೋಂದಣಿಯನ್ನು ಮರುಸ್ಥಾಪಿಸಿ.',
  },
} satisfies Record<string, ErrorDefinition>;

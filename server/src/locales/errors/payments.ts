import type { ErrorDefinition } from './definition.js';

export const paymentErrors = {
  payments_unavailable: {
    status: 409,
    en: 'Online payment is not available at the moment',
    kn: 'ಆನ್‌ಲೈನ್ ಪಾವತಿ ಸದ್ಯಕ್ಕೆ ಲಭ್ಯವಿಲ್ಲ',
  },
  payment_expired: { status: 409, en: 'Payment time ran out', kn: 'ಪಾವತಿ ಸಮಯ ಮುಗಿದಿದೆ' },
  payment_not_due: {
    status: 409,
    en: 'There is nothing to pay for this entry',
    kn: 'ಈ ನೋಂದಣಿಗೆ ಪಾವತಿಸಲು ಏನೂ ಬಾಕಿ ಇಲ್ಲ',
  },
  payment_amount_mismatch: {
    status: 409,
    en: 'The amount differs from the amount of the order',
    kn: 'ಈ ಮೊತ್ತ ಆರ್ಡರ್‌ನ ಮೊತ್ತಕ್ಕೆ ಹೊಂದುವುದಿಲ್ಲ',
  },
  signature_invalid: {
    status: 403,
    en: 'The signature is missing, invalid or too old',
    kn: 'ಸಹಿ ಇಲ್ಲ, ಸರಿಯಿಲ್ಲ ಅಥವಾ ತುಂಬಾ ಹಳೆಯದು',
  },
  refund_in_progress: {
    status: 409,
    en: 'This refund is already with the payment service',
    kn: 'ಈ ಮರುಪಾವತಿಯನ್ನು ಈಗಾಗಲೇ ಪಾವತಿ ಸೇವೆಗೆ ಕಳುಹಿಸಲಾಗಿದೆ',
  },
  refund_already_processed: {
    status: 409,
    en: '{name} has already refunded this payment',
    kn: '{name} ಈ ಮೊತ್ತವನ್ನು ಈಗಾಗಲೇ ಮರುಪಾವತಿಸಿದ್ದಾರೆ',
  },
  refund_finished: {
    status: 409,
    en: 'This payment was already refunded',
    kn: 'ಈ ಮೊತ್ತ ಈಗಾಗಲೇ ಮರುಪಾವತಿಯಾಗಿದೆ',
  },
  refund_refused: {
    status: 409,
    en: 'The payment service refused this refund. Transfer the money by bank and record the reference.',
    kn: 'ಪಾವತಿ ಸೇವೆ ಈ ಮರುಪಾವತಿಯನ್ನು ನಿರಾಕರಿಸಿದೆ. ಬ್ಯಾಂಕ್ ಮೂಲಕ ಹಣ ವರ್ಗಾಯಿಸಿ, ಅದರ ಉಲ್ಲೇಖ ಸಂಖ್ಯೆಯನ್ನು ದಾಖಲಿಸಿ.',
  },
  refund_needs_provider: {
    status: 409,
    en: 'This account was deleted, so the money must go back to the original payment method',
    kn: 'ಈ ಖಾತೆಯನ್ನು ಅಳಿಸಲಾಗಿದೆ, ಆದ್ದರಿಂದ ಹಣ ಮೂಲ ಪಾವತಿ ವಿಧಾನಕ್ಕೇ ಹಿಂತಿರುಗಬೇಕು',
  },
  refund_needs_record: {
    status: 409,
    en: 'This was paid by UPI or in cash. Return the money yourself, then record it here.',
    kn: 'ಇದನ್ನು UPI ಅಥವಾ ನಗದಿನಲ್ಲಿ ಪಾವತಿಸಲಾಗಿದೆ. ನೀವೇ ಹಣ ಹಿಂತಿರುಗಿಸಿ, ನಂತರ ಇಲ್ಲಿ ದಾಖಲಿಸಿ.',
  },
  refund_cash_unavailable: {
    status: 409,
    en: 'An online payment cannot be refunded in cash',
    kn: 'ಆನ್‌ಲೈನ್ ಪಾವತಿಯನ್ನು ನಗದಿನಲ್ಲಿ ಮರುಪಾವತಿಸಲು ಆಗುವುದಿಲ್ಲ',
  },
  refund_reference_of_payment: {
    status: 409,
    en: 'This is the reference of a family’s payment. Enter the reference of the money that you sent back.',
    kn: 'ಇದು ಕುಟುಂಬದ ಪಾವತಿಯ ಉಲ್ಲೇಖ ಸಂಖ್ಯೆ. ನೀವು ಹಿಂತಿರುಗಿಸಿದ ಹಣದ ಉಲ್ಲೇಖ ಸಂಖ್ಯೆಯನ್ನು ನಮೂದಿಸಿ.',
  },
  refund_upi_id_not_needed: {
    status: 409,
    en: 'This refund goes back to the original payment method',
    kn: 'ಈ ಮರುಪಾವತಿ ಮೂಲ ಪಾವತಿ ವಿಧಾನಕ್ಕೆ ಮರಳುತ್ತದೆ',
  },
  refund_not_processing: {
    status: 409,
    en: 'This refund is not with the payment service',
    kn: 'ಈ ಮರುಪಾವತಿ ಪಾವತಿ ಸೇವೆಯ ಬಳಿ ಇಲ್ಲ',
  },
  refund_awaiting_answer: {
    status: 409,
    en: 'Rollbook is asking the payment service about this refund. Try again in a minute.',
    kn: 'Rollbook ಈ ಮರುಪಾವತಿಯ ಬಗ್ಗೆ ಪಾವತಿ ಸೇವೆಯನ್ನು ವಿಚಾರಿಸುತ್ತಿದೆ. ಒಂದು ನಿಮಿಷದ ನಂತರ ಪ್ರಯತ್ನಿಸಿ.',
  },
  date_range_reversed: {
    status: 400,
    en: 'The last day cannot be before the first',
    kn: 'ಕೊನೆಯ ದಿನ ಮೊದಲ ದಿನಕ್ಕಿಂತ ಮುಂಚೆ ಇರುವಂತಿಲ್ಲ',
  },
} satisfies Record<string, ErrorDefinition>;

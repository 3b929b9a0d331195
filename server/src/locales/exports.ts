/** The column headings and the enum values of the CSV exports. */
import type { Localized } from './language.js';

export const EXPORT_LABELS = {
  ageGroup: { en: 'Age group', kn: 'ವಯೋಮಾನ' },
  amount: { en: 'Amount (₹)', kn: 'ಮೊತ್ತ (₹)' },
  category: { en: 'Category', kn: 'ವಿಭಾಗ' },
  categoryCode: { en: 'Category code', kn: 'ವಿಭಾಗದ ಕೋಡ್' },
  checkedIn: { en: 'Checked in', kn: 'ಹಾಜರಾತಿ' },
  chestNumber: { en: 'Chest number', kn: 'ಚೆಸ್ಟ್ ಸಂಖ್ಯೆ' },
  club: { en: 'Club', kn: 'ಕ್ಲಬ್' },
  contact: { en: 'Contact', kn: 'ಸಂಪರ್ಕ' },
  discipline: { en: 'Discipline', kn: 'ಪ್ರಕಾರ' },
  district: { en: 'District', kn: 'ಜಿಲ್ಲೆ' },
  dob: { en: 'Date of birth', kn: 'ಹುಟ್ಟಿದ ದಿನಾಂಕ' },
  dueSince: { en: 'Due since', kn: 'ಬಾಕಿಯಾದ ದಿನಾಂಕ' },
  email: { en: 'E-mail', kn: 'ಇ-ಮೇಲ್' },
  event: { en: 'Event', kn: 'ಸ್ಪರ್ಧೆ' },
  gender: { en: 'Gender', kn: 'ಲಿಂಗ' },
  owner: { en: 'Account holder', kn: 'ಖಾತೆದಾರರು' },
  paymentReference: { en: 'Payment reference', kn: 'ಪಾವತಿ ಉಲ್ಲೇಖ ಸಂಖ್ಯೆ' },
  phone: { en: 'Mobile', kn: 'ಮೊಬೈಲ್' },
  reason: { en: 'Reason', kn: 'ಕಾರಣ' },
  registrationNo: { en: 'Registration number', kn: 'RB ಸಂಖ್ಯೆ' },
  skater: { en: 'Skater', kn: 'ಸ್ಕೇಟರ್' },
  status: { en: 'Status', kn: 'ಸ್ಥಿತಿ' },

  years: { en: 'years', kn: 'ವರ್ಷ' },
  yes: { en: 'Yes', kn: 'ಹೌದು' },
  no: { en: 'No', kn: 'ಇಲ್ಲ' },

  female: { en: 'Female', kn: 'ಹೆಣ್ಣು' },
  male: { en: 'Male', kn: 'ಗಂಡು' },
  other: { en: 'Other', kn: 'ಇತರೆ' },

  speed: { en: 'Speed', kn: 'ಸ್ಪೀಡ್' },
  artistic: { en: 'Artistic', kn: 'ಆರ್ಟಿಸ್ಟಿಕ್' },
  inline_hockey: { en: 'Inline hockey', kn: 'ಇನ್‌ಲೈನ್ ಹಾಕಿ' },
  freestyle: { en: 'Freestyle', kn: 'ಫ್ರೀಸ್ಟೈಲ್' },

  pending_payment: { en: 'Payment due', kn: 'ಪಾವತಿ ಬಾಕಿ' },
  pending_club: { en: 'Waiting for club', kn: 'ಅನುಮೋದನೆ ಬಾಕಿ' },
  confirmed: { en: 'Confirmed', kn: 'ದೃಢಪಟ್ಟಿದೆ' },
  rejected: { en: 'Rejected', kn: 'ತಿರಸ್ಕೃತ' },
  withdrawn: { en: 'Withdrawn', kn: 'ಹಿಂಪಡೆಯಲಾಗಿದೆ' },
  cancelled: { en: 'Cancelled', kn: 'ರದ್ದಾಗಿದೆ' },

  pending: { en: 'Refund due', kn: 'ಮರುಪಾವತಿ ಬಾಕಿ' },
  processing: { en: 'Processing', kn: 'ಪ್ರಕ್ರಿಯೆಯಲ್ಲಿದೆ' },
  refused: { en: 'Refused by the payment service', kn: 'ಪಾವತಿ ಸೇವೆ ನಿರಾಕರಿಸಿದೆ' },
  refunded: { en: 'Refunded', kn: 'ಮರುಪಾವತಿಯಾಗಿದೆ' },
  late_payment: { en: 'Paid too late', kn: 'ತಡವಾದ ಪಾವತಿ' },
  duplicate_payment: { en: 'Paid twice', kn: 'ಎರಡು ಬಾರಿ ಪಾವತಿ' },
} satisfies Record<string, Localized<string>>;

export type ExportLabel = keyof typeof EXPORT_LABELS;

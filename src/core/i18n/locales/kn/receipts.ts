import type { receipts as englishReceipts } from '../en/receipts';
import type { Translations } from '../translations';

export const receipts: Translations<typeof englishReceipts> = {
  action: 'ರಸೀದಿ',
  download: 'ರಸೀದಿ ಡೌನ್‌ಲೋಡ್ ಮಾಡಿ',
  title: 'ನೋಂದಣಿ ರಸೀದಿ',
  status: 'ಸ್ಥಿತಿ',
  skater: 'ಸ್ಕೇಟರ್',
  registrationNo: 'RB ಸಂಖ್ಯೆ',
  club: 'ಕ್ಲಬ್',
  categories: 'ವಿಭಾಗಗಳು',
  enteredOn: 'ನೋಂದಾಯಿಸಿದ ದಿನ',
  fee: 'ನೋಂದಣಿ ಶುಲ್ಕ',
  payment: 'ಪಾವತಿ',
  number: 'ರಸೀದಿ ಸಂಖ್ಯೆ',
  method: 'ಪಾವತಿ ವಿಧಾನ',
  amountPaid: 'ಪಾವತಿಸಿದ ಮೊತ್ತ',
  paidOn: 'ಪಾವತಿಸಿದ ದಿನ',
  reference: 'ಉಲ್ಲೇಖ ಸಂಖ್ಯೆ',
  refund: 'ಮರುಪಾವತಿ',
  refundReason: 'ಮರುಪಾವತಿಯ ಕಾರಣ',
  refundMethod: 'ಮರುಪಾವತಿ ವಿಧಾನ',
  refundDue: 'ಮರುಪಾವತಿ ಬಾಕಿ: {{amount}}',
  refunded: '{{date}} ರಂದು {{amount}} ಮರುಪಾವತಿಯಾಗಿದೆ',
  support: 'ಪ್ರಶ್ನೆಗಳಿದ್ದರೆ ಸಂಪರ್ಕಿಸಿ: {{supportContact}}',
  lastChanged: 'Rollbook ನೀಡಿದ ರಸೀದಿ. ನೋಂದಣಿಯ ಸ್ಥಿತಿ ಕೊನೆಯದಾಗಿ {{date}} ರಂದು ಬದಲಾಗಿದೆ.',
};

import type { ErrorDefinition } from './definition.js';

export const fileErrors = {
  attachment_type_unsupported: {
    status: 400,
    en: 'Use a PDF, JPEG or PNG file',
    kn: 'PDF, JPEG ಅಥವಾ PNG ಫೈಲ್ ಬಳಸಿ',
  },
  attachment_unavailable: {
    status: 400,
    en: 'Attach an uploaded file or a link that starts with https://',
    kn: 'ಅಪ್‌ಲೋಡ್ ಮಾಡಿದ ಫೈಲ್ ಅಥವಾ https:// ನಿಂದ ಆರಂಭವಾಗುವ ಲಿಂಕ್ ಲಗತ್ತಿಸಿ',
  },
  image_unreadable: { status: 400, en: 'Use a JPEG or PNG picture', kn: 'JPEG ಅಥವಾ PNG ಚಿತ್ರ ಬಳಸಿ' },
  image_too_large: {
    status: 400,
    en: 'This picture is too large. The limit is {limit} megapixels.',
    kn: 'ಈ ಚಿತ್ರ ತುಂಬಾ ದೊಡ್ಡದಾಗಿದೆ. ಗರಿಷ್ಠ ಮಿತಿ {limit} ಮೆಗಾಪಿಕ್ಸೆಲ್.',
  },
  image_too_long: {
    status: 400,
    en: 'This picture is too long. The limit is {limit} pixels on each side.',
    kn: 'ಈ ಚಿತ್ರ ತುಂಬಾ ಉದ್ದವಾಗಿದೆ. ಪ್ರತಿ ಬದಿಯ ಗರಿಷ್ಠ ಮಿತಿ {limit} ಪಿಕ್ಸೆಲ್.',
  },
  file_url_expired: {
    status: 403,
    en: 'This link has expired. Open the file again from the app.',
    kn: 'ಈ ಲಿಂಕ್‌ನ ಅವಧಿ ಮುಗಿದಿದೆ. ಆ್ಯಪ್‌ನಿಂದ ಫೈಲ್ ಅನ್ನು ಮತ್ತೆ ತೆರೆಯಿರಿ.',
  },
} satisfies Record<string, ErrorDefinition>;

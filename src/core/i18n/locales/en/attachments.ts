export const attachments = {
  type: { pdf: 'PDF', image: 'Picture', link: 'Web link' },
  offline: 'Attachments open when you are back online.',
  unavailable: 'This attachment is no longer available',
  add: 'Add an attachment',
  remove: 'Remove {{name}}',
  limits: 'Up to {{maxCount}} files or links. A file can be up to 10 MB.',
  source: {
    pdf: 'Choose a PDF',
    camera: 'Photograph a page',
    library: 'Choose a picture',
    link: 'Add a web link',
  },
  pageName: 'Page {{pageNumber}}',
  uploading: 'Uploading {{size}}…',
  pickFailure: {
    permission_denied: 'Allow Rollbook to use the camera, or choose a file instead.',
    too_large: 'This file is too large. The limit is 10 MB.',
    unreadable: 'That file could not be opened. Try another one.',
  },
  link: { address: 'Web address', invalid: 'Enter an address that starts with https://', submit: 'Add link' },
} as const;

/** `supportContact` is the operator's free text. Returns `undefined` unless it is a URL, e-mail or phone number. */
export function buildSupportUrl(supportContact: string): string | undefined {
  if (/^https:\/\/\S+$/.test(supportContact)) return supportContact;
  if (/^\S+@\S+$/.test(supportContact)) return `mailto:${supportContact}`;
  if (/^\+?[\d\s-]+$/.test(supportContact)) return `tel:${supportContact.replace(/[\s-]/g, '')}`;
  return undefined;
}

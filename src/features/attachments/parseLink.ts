import type { Attachment } from '@/core/api/types';

const LINK_PATTERN = /^(?:https:\/\/)?((?:[^\s./:?#@]+\.)+[^\s./:?#@]+)((?::\d+)?(?:[/?#]\S*)?)$/i;
// No top-level domain is one of these file extensions, or starts with a digit.
const FILE_NAME_PATTERN =
  /\.(pdf|docx?|xlsx?|pptx?|od[stp]|rtf|csv|txt|html?|jpe?g|png|gif|heic|webp|\d[^.]*)$/i;

/** Returns the attachment for an https address, whose scheme may be omitted, or `undefined` for other text. */
export function parseLink(text: string): Attachment | undefined {
  const [, hostname, suffix = ''] = LINK_PATTERN.exec(text.trim()) ?? [];
  if (!hostname || FILE_NAME_PATTERN.test(hostname)) return undefined;
  const name = hostname.toLowerCase();
  const url = `https://${name}${suffix}`;
  return { source: url, name, type: 'link', byteCount: null, url };
}

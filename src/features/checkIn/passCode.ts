/** The content of a pass's QR code. The IDs grant nothing: the server authorizes the user who scans them. */
export type Pass = { eventId: string; entryId: string };

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const PASS_PATTERN = new RegExp(`^rollbook-pass/(${UUID_PATTERN})/(${UUID_PATTERN})$`);

/** Uppercase text uses the QR alphanumeric mode, which gives a less dense symbol. */
export function encodePass({ eventId, entryId }: Pass): string {
  return `rollbook-pass/${eventId}/${entryId}`.toUpperCase();
}

/** Returns `null` when `code` is not a pass. */
export function decodePass(code: string): Pass | null {
  const [, eventId, entryId] = PASS_PATTERN.exec(code.toLowerCase()) ?? [];
  return eventId && entryId ? { eventId, entryId } : null;
}

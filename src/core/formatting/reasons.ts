import { i18n } from '../i18n/i18n';

const COMMON_REASON_GROUPS = [
  'approvals.memberships.commonReasons',
  'approvals.entries.commonReasons',
  'approvals.removal.commonReasons',
  'clubAdministration.reject.commonReasons',
  'clubAdministration.suspend.commonReasons',
  'eventEditor.cancel.reasons',
  'ledger.commonReasons',
] as const;

/**
 * A reason is stored as text in its author's language. Returns one that `ReasonSheet` offered in the current
 * language, and any other unchanged.
 */
export function translateReason(reason: string): string {
  const otherLanguage = i18n.language === 'kn' ? 'en' : 'kn';
  for (const group of COMMON_REASON_GROUPS) {
    const sourceReasons: Record<string, string> = i18n.t(group, { lng: otherLanguage, returnObjects: true });
    const translatedReasons: Record<string, string> = i18n.t(group, { returnObjects: true });
    const key = Object.keys(sourceReasons).find((name) => sourceReasons[name] === reason);
    if (key) return translatedReasons[key] ?? reason;
  }
  return reason;
}

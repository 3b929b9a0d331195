import { buildAttachmentInputs } from '@/core/api/buildAttachmentInputs';
import type { Attachment, CircularChanges, CircularType, NewCircular } from '@/core/api/types';

export type AudienceType = 'state' | 'district' | 'event';
export type AudienceSelection = Pick<NewCircular, 'level'> & { districtId?: string; eventId?: string };

export type CircularContent = Required<Omit<CircularChanges, 'version'>>;

export type CircularValues = {
  circularType: CircularType;
  audienceType: AudienceType;
  districtId: string;
  eventId: string;
  title: string;
  body: string;
  attachments: Attachment[];
};

export const EMPTY_CIRCULAR_VALUES: CircularValues = {
  circularType: 'circular',
  audienceType: 'state',
  districtId: '',
  eventId: '',
  title: '',
  body: '',
  attachments: [],
};

/** With an `eventId`, the server replaces `level` with the event's. */
export function buildAudienceSelection({
  audienceType,
  districtId,
  eventId,
}: CircularValues): AudienceSelection {
  if (audienceType === 'district') return { level: 'district', districtId };
  return { level: 'state', eventId: audienceType === 'event' ? eventId : undefined };
}

export function buildCircularContent({ title, body, attachments }: CircularValues): CircularContent {
  return { title, body, attachments: buildAttachmentInputs(attachments) };
}

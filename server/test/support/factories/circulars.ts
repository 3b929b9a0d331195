import { randomUUID } from 'node:crypto';

import type { NewCircular } from '../../../src/features/circulars/schemas.js';
import { publishCircular } from '../../../src/features/circulars/service.js';
import { uploadAttachment } from '../../../src/features/files/attachments.js';
import { dependencies } from '../context.js';
import { createStateAdmin, getSessionUser } from './users.js';

export type CircularOptions = Partial<NewCircular> & { author?: { token: string } };

let circularCount = 0;

/** A state circular, or a district circular when `districtId` is given. */
export function buildCircularBody(options: Partial<NewCircular> = {}): NewCircular {
  return {
    id: randomUUID(),
    circularType: 'circular',
    title: `Circular ${++circularCount}`,
    body: 'Helmets are compulsory at every event.',
    level: options.districtId ? 'district' : 'state',
    attachments: [],
    ...options,
  };
}

/** Publishes as `author`, or as a new state admin. `runJobs` then writes the inbox rows. */
export async function createCircular({ author, ...options }: CircularOptions = {}) {
  const user = await getSessionUser(author ?? (await createStateAdmin()));
  return publishCircular(dependencies, user, buildCircularBody(options));
}

export function buildPdf() {
  return Buffer.from('%PDF-1.4\n1 0 obj <</Type /Catalog>> endobj\ntrailer <</Root 1 0 R>>\n%%EOF\n');
}

export async function createAttachment(uploader: { token: string }, name = 'Rules.pdf') {
  return uploadAttachment(dependencies, await getSessionUser(uploader), name, buildPdf());
}

import { z } from 'zod';

import { snapshotSchema } from '../../database/snapshots.js';
import { idSchema, instantSchema } from '../../http/fields.js';
import { entrySchema } from '../entries/schemas.js';
import { categorySchema, entryCategorySchema, eventSchema } from '../events/schemas.js';
import { identityChangeSchema } from '../skaters/schemas.js';

export const RECENT_CHECK_IN_COUNT = 50;

const entryIdentitySchema = entrySchema.pick({
  id: true,
  skaterName: true,
  clubName: true,
  chestNumber: true,
  categoryCodes: true,
  status: true,
});

// The app stores these rows on the device, so they must hold no date of birth, photo or contact.
const checkInListRowSchema = entryIdentitySchema
  .extend({ isCheckedIn: z.boolean() })
  .meta({ id: 'CheckInListRow' });

export const checkInListSchema = z
  .object({
    event: eventSchema.pick({ id: true, title: true, districtId: true, endDate: true }),
    categories: z.array(entryCategorySchema.pick({ code: true, name: true })),
    entries: z
      .array(checkInListRowSchema)
      .describe('Every entry of the event, or every changed one, by skater name'),
    snapshot: z.string().describe('The changedSince of the next request'),
  })
  .meta({ id: 'CheckInList' });

export const checkInCountsSchema = z
  .object({
    confirmedCount: z.int(),
    checkedInCount: z.int().describe('Among the confirmed entries'),
    recentCheckInIds: z
      .array(idSchema)
      .describe(`The last ${RECENT_CHECK_IN_COUNT} confirmed entries that were checked in, latest first`),
  })
  .meta({ id: 'CheckInCounts' });

export const checkInEntrySchema = entryIdentitySchema
  .extend({
    thumbnailUrl: z.string().nullable(),
    skaterId: idSchema,
    registrationNo: z.string().nullable(),
    dob: z.iso.date().nullable(),
    isAgeVerified: z.boolean(),
    canVerifyAge: z.boolean(),
    identityChanges: z
      .array(identityChangeSchema)
      .describe('Those after the first club approval, newest first'),
    age: z.int().nullable().describe('On 1 January of the event’s year'),
    categories: z.array(categorySchema),
    checkedInAt: instantSchema.nullable(),
    checkedInByName: z.string().nullable(),
  })
  .meta({ id: 'CheckInEntry' });

export const checkInListQuerySchema = z.object({
  changedSince: snapshotSchema
    .optional()
    .describe('Lists only the entries that changed after the response with this snapshot'),
});

export const checkInParamsSchema = z.object({ eventId: idSchema, entryId: idSchema });

export type CheckInListRow = z.infer<typeof checkInListRowSchema>;
export type CheckInList = z.infer<typeof checkInListSchema>;
export type CheckInListQuery = z.infer<typeof checkInListQuerySchema>;
export type CheckInCounts = z.infer<typeof checkInCountsSchema>;
export type CheckInEntry = z.infer<typeof checkInEntrySchema>;
export type CheckInParams = z.infer<typeof checkInParamsSchema>;

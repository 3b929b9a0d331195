import { z } from 'zod';

import { contactSchema } from '../../http/contactFields.js';
import { nameSchema } from '../../http/fields.js';
import { newClubSchema } from '../clubs/schemas.js';

const adminNameSchema = nameSchema.nullish().describe('Applies only to a user who has no name yet');

export const appointmentSchema = z.object({ adminContact: contactSchema, adminName: adminNameSchema });

export const clubRegistrationSchema = newClubSchema.extend({
  adminContact: contactSchema.nullish().describe('Only for an official of the district or a state admin'),
  adminName: adminNameSchema,
});

export type Appointment = z.infer<typeof appointmentSchema>;
export type ClubRegistration = z.infer<typeof clubRegistrationSchema>;

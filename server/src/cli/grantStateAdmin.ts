import { z } from 'zod';

import { databaseConfigurationSchema, readConfigurationOrExit } from '../configuration.js';
import { createPool } from '../database/pool.js';
import { grantStateAdminByContact } from '../features/roles/service.js';
import { contactSchema, isEmail } from '../http/contactFields.js';
import { createLogger } from '../logger.js';
import { systemClock } from '../time/clock.js';
import { exitWithError, exitWithWriteError } from './exitWithError.js';

const { DATABASE_URL, SMS_GATEWAY_URL } = readConfigurationOrExit(
  databaseConfigurationSchema.extend({ SMS_GATEWAY_URL: z.string().optional() }),
);

// An unquoted phone number with spaces arrives as several arguments.
const contactArgument = process.argv.slice(2).join(' ');
const { data: contact } = contactSchema.safeParse(contactArgument);
if (!contact) {
  exitWithError(
    `Invalid contact "${contactArgument}". Usage: npm run grant-state-admin -- <e-mail or mobile number>`,
  );
}
if (!isEmail(contact) && !SMS_GATEWAY_URL) {
  exitWithError(`${contact} could not sign in, because SMS_GATEWAY_URL is not set. Use an e-mail address.`);
}

const pool = createPool(DATABASE_URL, createLogger());
await grantStateAdminByContact({ pool, clock: systemClock }, contact).catch(exitWithWriteError);
await pool.end();
console.log(`${contact} is a state administrator.`);

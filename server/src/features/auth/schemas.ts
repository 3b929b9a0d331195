import { z } from 'zod';

import { contactSchema, contactTypeSchema, verificationCodeSchema } from '../../http/contactFields.js';
import { userSchema } from '../users/schemas.js';

export const codeRequestBodySchema = z.object({ contact: contactSchema });
export const codeVerificationBodySchema = z.object({ contact: contactSchema, code: verificationCodeSchema });
export const contactParamsSchema = z.object({ contactType: contactTypeSchema });

export const sentCodeSchema = z.object({
  contact: z.string().describe('The normalized contact'),
  resendAfterSeconds: z.int(),
});
export const signInResultSchema = z.object({ token: z.string(), user: userSchema });

export type CodeVerification = z.infer<typeof codeVerificationBodySchema>;
export type SentCode = z.infer<typeof sentCodeSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;

import { z } from 'zod';

export const healthSchema = z.object({ status: z.literal('ok') });

export const publicConfigSchema = z
  .object({
    associationName: z.string(),
    supportContact: z.string(),
    isSmsEnabled: z.boolean(),
    isPushEnabled: z.boolean(),
    isPaymentEnabled: z.boolean(),
  })
  .meta({ id: 'PublicConfig' });

export const privacyNoticeSchema = z
  .object({
    summary: z.string(),
    sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
  })
  .meta({ id: 'PrivacyNotice' });

export type Health = z.infer<typeof healthSchema>;
export type PublicConfig = z.infer<typeof publicConfigSchema>;

import { z } from 'zod';

import { languageSchema } from '../../locales/language.js';

export const webPageQuerySchema = z.object({ language: languageSchema.optional() });

/** The form as it was typed, so that a refusal can show it again. The second step adds `code`. */
export const deletionFormSchema = z.object({ contact: z.string(), code: z.string().optional() });

export type DeletionForm = z.infer<typeof deletionFormSchema>;

import { z } from 'zod';

const LANGUAGES = ['en', 'kn'] as const;
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;
export type Localized<Value> = Record<Language, Value>;
export type TemplateParameters = Record<string, string | number>;

/** Replaces each `{name}` in `template` with `parameters[name]`. */
export function renderTemplate(template: string, parameters: TemplateParameters): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => String(parameters[name] ?? ''));
}

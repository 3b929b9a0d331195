import { z } from 'zod';

const LANGUAGES = ['en', 'kn'] as const;
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;
export type Localized<Value> = Record<Language, Value>;
export type TemplateParameters = Record<string, string | number>;

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

/** Replaces each `{name}` in `template` with `parameters[name]`. */
export function renderTemplate(template: string, parameters: TemplateParameters): string {
  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) =>
    String(parameters[name] ?? ''),
  );
}

export function listPlaceholderNames(template: string): string[] {
  return Array.from(template.matchAll(PLACEHOLDER_PATTERN), ([, name = '']) => name);
}

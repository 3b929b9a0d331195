/** HTML that is safe to embed. `html` creates it from text. */
export type Markup = { source: string };

type Content = string | Markup | Content[] | false | null | undefined;

function renderContent(content: Content): string {
  if (!content) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content !== 'string') return content.source;
  return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: literals.map((literal, index) => literal + renderContent(contents[index])).join('') };
}

/** System fonts only, so that printing loads nothing: Android ships Noto Sans Kannada, and iOS Kannada Sangam MN. */
export const PRINT_FONT_FAMILIES: Markup = {
  source: "-apple-system, Roboto, 'Noto Sans', 'Noto Sans Kannada', 'Kannada Sangam MN', sans-serif",
};

/** HTML that is safe to embed. Only `html` creates it. */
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
